openapi: 3.0.3
info:
  title: Chamaê API
  version: '1'
paths:
  /agenda:
    get:
      operationId: agendaList
      description: List each business date of the range with its hours and bookings.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive. At most 125 days in all.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - agenda
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/AgendaDay'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /appointments:
    get:
      operationId: appointmentsList
      description: List the range's appointments by start time, cancelled ones included.
      parameters:
      - in: query
        name: endDate
        schema:
          type: string
          format: date
        description: Inclusive. At most 125 days in all.
        required: true
      - in: query
        name: startDate
        schema:
          type: string
          format: date
        required: true
      tags:
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: appointmentsCreate
      description: 'Error: slot_unavailable, also for the first date of a series.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AppointmentCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /appointments/{appointmentId}:
    patch:
      operationId: appointmentsPartialUpdate
      description: 'Errors: slot_unavailable, booking_cancelled, booking_in_progress.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedAppointmentUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /appointments/{appointmentId}/cancel:
    post:
      operationId: appointmentsCancelCreate
      description: 'Error: booking_in_progress.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/EditScopeRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /appointments/{appointmentId}/check-in:
    post:
      operationId: appointmentsCheckInCreate
      description: 'Errors: booking_cancelled, booking_not_today, day_blocked, invalid_transition.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: appointmentId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - appointments
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Appointment'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/delete-account:
    post:
      operationId: authDeleteAccountCreate
      description: 'Delete the account and, for an owner, the business. Error: wrong_password.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/AccountDeletionRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/password:
    post:
      operationId: authPasswordCreate
      description: 'Change the password and sign out the user''s other devices. Error:
        wrong_password.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordChangeRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/password-reset:
    post:
      operationId: authPasswordResetCreate
      description: Email a reset code, at most once a minute. An unknown email gets
        the same answer.
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/password-reset/confirm:
    post:
      operationId: authPasswordResetConfirmCreate
      description: 'Set a new password and sign in. Error: invalid_reset_code.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PasswordResetConfirmRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/session:
    get:
      operationId: authSessionRetrieve
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Session'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: authSessionCreate
      description: 'Sign in. Error: invalid_credentials.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignInRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: authSessionDestroy
      description: Sign this device out.
      tags:
      - auth
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /auth/users:
    post:
      operationId: authUsersCreate
      description: 'Create an account. Errors: email_taken, invalid_invite.'
      tags:
      - auth
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SignUpRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Token'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /blocked-days:
    get:
      operationId: blockedDaysList
      description: List the blocked days from today on.
      tags:
      - blocked-days
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/BlockedDay'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: blockedDaysCreate
      description: 'Refuse new tickets and bookings on the date. Errors: date_in_past,
        limit_reached.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - blocked-days
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BlockedDateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BlockedDay'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /blocked-days/{blockedDayId}:
    delete:
      operationId: blockedDaysDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: blockedDayId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - blocked-days
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /business:
    get:
      operationId: businessRetrieve
      tags:
      - business
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    patch:
      operationId: businessPartialUpdate
      description: 'Errors: invalid_timezone, lunch_incomplete, lunch_outside_hours,
        overlapping_hours.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - business
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedBusinessUpdateRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /business/board:
    get:
      operationId: businessBoardRetrieve
      description: Return the snapshot that the staff stream would send now.
      tags:
      - business
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StaffSnapshot'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /business/events:
    get:
      operationId: businessEventsRetrieve
      description: |-
        Stream `snapshot` events, and a `heartbeat` event after 15 s of silence.

        The credential selects the snapshot. The stream ends when the credential is revoked, the
        queue is deleted or the subscription ends; the reconnect then gets 401, 404 or 402.
      tags:
      - business
      security:
      - displayToken: []
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            text/event-stream:
              schema:
                $ref: '#/components/schemas/StreamSnapshot'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /business/logo:
    put:
      operationId: businessLogoUpdate
      description: 'Replace the logo. Errors: invalid_image, image_too_large, request_too_large.'
      tags:
      - business
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/LogoUploadRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: businessLogoDestroy
      description: Remove the logo.
      tags:
      - business
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /cash-moves/{moveId}:
    patch:
      operationId: cashMovesPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: moveId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cash-moves
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedCashMoveFieldsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashMove'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: cashMovesDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: moveId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - cash-moves
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /display-pairings:
    post:
      operationId: displayPairingsCreate
      description: Return a code that lasts 10 minutes, and the token that its approval
        makes valid.
      tags:
      - display-pairings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisplayKindRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StartedPairing'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /display-pairings/status:
    post:
      operationId: displayPairingsStatusCreate
      description: A display polls this route, and starts a new pairing on `expired`.
      tags:
      - display-pairings
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisplayTokenRequest'
        required: true
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PairingStatus'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /displays:
    get:
      operationId: displaysList
      tags:
      - displays
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Display'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: displaysCreate
      description: |-
        Pair the display that shows `userCode`. Errors: invalid_pairing_code, limit_reached.

        Ten wrong codes within 10 minutes answer 429 for the rest of those minutes.
      tags:
      - displays
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PairingApprovalRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Display'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /displays/{displayId}:
    delete:
      operationId: displaysDestroy
      description: Revoke the display's token and end its stream.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: displayId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - displays
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /displays/this-device:
    put:
      operationId: displaysThisDeviceUpdate
      description: Return a display token that lasts until this device signs out or
        replaces it.
      tags:
      - displays
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/DisplayKindRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DisplayToken'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: displaysThisDeviceDestroy
      tags:
      - displays
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /expense-groups/{groupId}:
    patch:
      operationId: expenseGroupsPartialUpdate
      description: |-
        Change the whole purchase. A new amountCents or instalments splits it again.

        Answers with the earliest instalment. Error: amount_below_instalments.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expense-groups
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedExpenseGroupRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: expenseGroupsDestroy
      description: Delete every instalment of the purchase.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: groupId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expense-groups
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /expenses:
    get:
      operationId: expensesList
      description: The instalments due in the month, by due date.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        required: true
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: expensesCreate
      description: |-
        Answers with the first instalment.

        Errors: amount_below_instalments, duplicate_id, limit_reached.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ExpenseCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /expenses/{expenseId}:
    patch:
      operationId: expensesPartialUpdate
      description: Change one instalment.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: expenseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedExpenseRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Expense'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: expensesDestroy
      description: Delete one instalment.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: expenseId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - expenses
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /expenses/copy-fixed:
    post:
      operationId: expensesCopyFixedCreate
      description: 'Copy the previous month''s fixed expenses that `month` lacks.
        Error: limit_reached.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - expenses
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/MonthRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /export:
    get:
      operationId: exportRetrieve
      description: One table of a month, in UTF-8 with a BOM, semicolons and decimal
        commas.
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - pt-BR
          - en
          type: string
          default: pt-BR
          minLength: 1
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        required: true
      - in: query
        name: table
        schema:
          enum:
          - takings
          - cashMoves
          - expenses
          - tickets
          type: string
          minLength: 1
        required: true
      tags:
      - export
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            text/csv:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /invites:
    get:
      operationId: invitesList
      description: List the invites that can still be accepted.
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: invitesCreate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Invite'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /invites/{inviteId}:
    delete:
      operationId: invitesDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: inviteId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - invites
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /invites/accept:
    post:
      operationId: invitesAcceptCreate
      description: 'Join a business as an attendant. Errors: invalid_invite, already_member.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - invites
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/InviteAcceptRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BusinessDetail'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /members:
    get:
      operationId: membersList
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/TeamMember'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /members/{memberId}:
    delete:
      operationId: membersDestroy
      description: 'Remove an attendant and sign their devices out. Error: owner_not_removable.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: memberId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - members
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /month-summary:
    get:
      operationId: monthSummaryRetrieve
      description: In is the service records, and out the instalments due. Cash moves
        count in neither.
      parameters:
      - in: query
        name: month
        schema:
          type: string
          pattern: ^\d{4}-\d{2}$
        required: true
      tags:
      - month-summary
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MonthSummary'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /notice-page:
    get:
      operationId: noticePageRetrieve
      description: The web page on which the caller turns booking notices on for a
        phone's browser.
      tags:
      - notice-page
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/NoticePage'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /pix-account:
    put:
      operationId: pixAccountUpdate
      tags:
      - pix-account
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PixAccountRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PixAccount'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: pixAccountDestroy
      tags:
      - pix-account
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/appointments/{bookingToken}:
    get:
      operationId: publicAppointmentsRetrieve
      parameters:
      - in: path
        name: bookingToken
        schema:
          type: string
        required: true
      tags:
      - public
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnAppointment'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: publicAppointmentsDestroy
      description: 'Cancel the booking. Errors: booking_in_progress, booking_in_past.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: bookingToken
        schema:
          type: string
        required: true
      tags:
      - public
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnAppointment'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/appointments/{bookingToken}/calendar:
    get:
      operationId: publicAppointmentsCalendarRetrieve
      parameters:
      - in: path
        name: bookingToken
        schema:
          type: string
        required: true
      tags:
      - public
      security:
      - {}
      responses:
        '200':
          content:
            text/calendar:
              schema:
                type: string
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/members/{notifyToken}:
    get:
      operationId: publicMembersRetrieve
      parameters:
      - in: path
        name: notifyToken
        schema:
          type: string
        required: true
      tags:
      - public
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/MemberNotices'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/members/{notifyToken}/push-subscription:
    put:
      operationId: publicMembersPushSubscriptionUpdate
      description: 'Subscribe a browser to the member''s notices. Error: endpoint_not_allowed.'
      parameters:
      - in: path
        name: notifyToken
        schema:
          type: string
        required: true
      tags:
      - public
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushSubscriptionRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: publicMembersPushSubscriptionDestroy
      description: Turn the member's notices off in every browser.
      parameters:
      - in: path
        name: notifyToken
        schema:
          type: string
        required: true
      tags:
      - public
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/push-key:
    get:
      operationId: publicPushKeyRetrieve
      tags:
      - public
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PushKey'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/queues/{slug}:
    get:
      operationId: publicQueuesRetrieve
      parameters:
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - public
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PublicQueue'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/queues/{slug}/appointments:
    post:
      operationId: publicQueuesAppointmentsCreate
      description: 'Error: slot_unavailable.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - public
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/BookingRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnAppointment'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/queues/{slug}/booking-options:
    get:
      operationId: publicQueuesBookingOptionsRetrieve
      description: Every public booking route answers 404 agenda_disabled while the
        module is off.
      parameters:
      - in: query
        name: serviceId
        schema:
          type: string
          format: uuid
        description: 'Default: the shortest service.'
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - public
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/BookingOptions'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/queues/{slug}/slots:
    get:
      operationId: publicQueuesSlotsList
      description: List the free slots of a business date. A date past the booking
        horizon has none.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: query
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - public
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/queues/{slug}/tickets:
    post:
      operationId: publicQueuesTicketsCreate
      description: |-
        Errors: day_blocked, outside_opening_hours, queue_paused, queue_full.

        The queue's `availability` gives the next opening time.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: slug
        schema:
          type: string
        required: true
      tags:
      - public
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/JoinRequest'
        required: true
      security:
      - {}
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/JoinedTicket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/station/tickets:
    post:
      operationId: publicStationTicketsCreate
      description: 'Errors: day_blocked, outside_opening_hours, queue_paused, queue_full.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - public
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/StationJoinRequest'
        required: true
      security:
      - displayToken: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StationTicket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/tickets/{notifyToken}:
    get:
      operationId: publicTicketsRetrieve
      parameters:
      - in: path
        name: notifyToken
        schema:
          type: string
        required: true
      tags:
      - public
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnTicket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: publicTicketsDestroy
      description: 'Leave the queue. Error: invalid_transition.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: notifyToken
        schema:
          type: string
        required: true
      tags:
      - public
      security:
      - {}
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OwnTicket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /public/tickets/{notifyToken}/push-subscription:
    put:
      operationId: publicTicketsPushSubscriptionUpdate
      description: 'Subscribe a browser to the ticket''s notices. Error: endpoint_not_allowed.'
      parameters:
      - in: path
        name: notifyToken
        schema:
          type: string
        required: true
      tags:
      - public
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PushSubscriptionRequest'
        required: true
      security:
      - {}
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /queues:
    get:
      operationId: queuesList
      tags:
      - queues
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Queue'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: queuesCreate
      description: 'Errors: name_taken, limit_reached.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - queues
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QueueRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Queue'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /queues/{queueId}:
    patch:
      operationId: queuesPartialUpdate
      description: 'Error: name_taken.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: queueId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queues
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedQueueRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Queue'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: queuesDestroy
      description: 'Archive the queue. Errors: queue_has_open_tickets, queue_has_bookings.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: queueId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queues
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /queues/{queueId}/call-next:
    post:
      operationId: queuesCallNextCreate
      description: 'Error: queue_empty.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: queueId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queues
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CallNextRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /queues/{queueId}/events:
    get:
      operationId: queuesEventsRetrieve
      description: |-
        Stream `snapshot` events, and a `heartbeat` event after 15 s of silence.

        The credential selects the snapshot. The stream ends when the credential is revoked, the
        queue is deleted or the subscription ends; the reconnect then gets 401, 404 or 402.
      parameters:
      - in: path
        name: queueId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queues
      security:
      - displayToken: []
      - tokenAuth: []
      - {}
      responses:
        '200':
          content:
            text/event-stream:
              schema:
                $ref: '#/components/schemas/StreamSnapshot'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /queues/{queueId}/pause:
    post:
      operationId: queuesPauseCreate
      description: Pause or resume joins by link and station. The counter can still
        add tickets.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: queueId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queues
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QueuePauseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Queue'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /queues/{queueId}/poster:
    get:
      operationId: queuesPosterRetrieve
      description: 'An A4 poster with the queue''s QR code. Error: subscription_expired.'
      parameters:
      - in: query
        name: language
        schema:
          enum:
          - pt-BR
          - en
          type: string
          default: pt-BR
          minLength: 1
      - in: path
        name: queueId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queues
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/pdf:
              schema:
                type: string
                format: binary
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /queues/{queueId}/slots:
    get:
      operationId: queuesSlotsList
      parameters:
      - in: query
        name: appointmentId
        schema:
          type: string
          format: uuid
        description: An appointment to move. Its own time counts as free.
      - in: query
        name: date
        schema:
          type: string
          format: date
        required: true
      - in: path
        name: queueId
        schema:
          type: string
          format: uuid
        required: true
      - in: query
        name: serviceId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queues
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Slot'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /queues/{queueId}/tickets:
    get:
      operationId: queuesTicketsList
      description: List called and in-service tickets, then waiting ones in call order.
      parameters:
      - in: path
        name: queueId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queues
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: queuesTicketsCreate
      description: 'Errors: day_blocked, queue_full, joined_on_earlier_day, duplicate_id.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: queueId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - queues
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /queues/reorder:
    post:
      operationId: queuesReorderCreate
      description: 'Error: queue_list_changed.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - queues
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/QueueOrderRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /register:
    get:
      operationId: currentRegisterRetrieve
      description: Return today's open register, or else the one closed last today.
        404 with neither.
      tags:
      - register
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Register'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: registerCreate
      description: Open today's register, or answer 200 with the open one. An attendant
        gets no amounts.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - register
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterOpenRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenedRegister'
          description: ''
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/OpenedRegister'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /register/{registerId}:
    get:
      operationId: registerRetrieve
      parameters:
      - in: path
        name: registerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - register
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Register'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    patch:
      operationId: registerPartialUpdate
      description: 'Error: register_not_closed.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: registerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - register
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedRegisterCorrectionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Register'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /register/{registerId}/cash-moves:
    post:
      operationId: registerCashMovesCreate
      description: 'A closed register accepts the move and becomes edited. Error:
        duplicate_id.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: registerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - register
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/CashMoveCreateRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/CashMove'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /register/{registerId}/close:
    post:
      operationId: registerCloseCreate
      description: 'Error: register_already_closed.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: registerId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - register
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/RegisterCloseRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Register'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /register/history:
    get:
      operationId: registerHistoryList
      description: List registers, newest first.
      parameters:
      - name: cursor
        required: false
        in: query
        description: The pagination cursor value.
        schema:
          type: string
      - in: query
        name: state
        schema:
          enum:
          - open
          - closed
          type: string
          minLength: 1
      tags:
      - register
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/PaginatedRegisterSummaryList'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /register/status:
    get:
      operationId: registerStatusRetrieve
      description: Return what taking a payment needs, with no amounts.
      tags:
      - register
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/RegisterStatus'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /service-points:
    get:
      operationId: servicePointsList
      tags:
      - service-points
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/ServicePoint'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: servicePointsCreate
      description: 'Errors: name_taken, limit_reached.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - service-points
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ServicePointRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServicePoint'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /service-points/{itemId}:
    patch:
      operationId: servicePointsPartialUpdate
      description: 'Error: name_taken.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - service-points
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedServicePointRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServicePoint'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: servicePointsDestroy
      description: 'Error: last_service_point.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - service-points
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /service-records/{recordId}:
    patch:
      operationId: serviceRecordsPartialUpdate
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: recordId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - service-records
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedServiceRecordFieldsRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ServiceRecord'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: serviceRecordsDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: recordId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - service-records
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /services:
    get:
      operationId: servicesList
      tags:
      - services
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                type: array
                items:
                  $ref: '#/components/schemas/Service'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    post:
      operationId: servicesCreate
      description: 'Errors: name_taken, limit_reached.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - services
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/ServiceRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '201':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /services/{itemId}:
    patch:
      operationId: servicesPartialUpdate
      description: 'Error: name_taken.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedServiceRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Service'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
    delete:
      operationId: servicesDestroy
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: itemId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - services
      security:
      - tokenAuth: []
      responses:
        '204':
          description: No response body
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /stats:
    get:
      operationId: statsRetrieve
      description: One business day. Cancelled tickets count nowhere.
      parameters:
      - in: query
        name: date
        schema:
          type: string
          format: date
        description: Defaults to the current business day.
      tags:
      - stats
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/DayStatistics'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /stats/history:
    get:
      operationId: statsHistoryRetrieve
      description: The days that had tickets, newest first. A page spans at most 30
        days.
      parameters:
      - in: query
        name: cursor
        schema:
          type: string
          format: date
        description: The latest day to include. Defaults to the previous day.
      tags:
      - stats
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/StatisticsHistory'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /subscription:
    post:
      operationId: subscriptionCreate
      description: Store the app store's report. In production it answers 403 reports_not_accepted.
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      tags:
      - subscription
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/SubscriptionReportRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Subscription'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /tickets/{ticketId}:
    patch:
      operationId: ticketsPartialUpdate
      description: 'Correct an open ticket. Errors: invalid_transition, version_conflict.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: ticketId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/PatchedTicketCorrectionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /tickets/{ticketId}/arrived:
    post:
      operationId: ticketsArrivedCreate
      description: 'Errors: invalid_transition, version_conflict.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: ticketId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketActionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /tickets/{ticketId}/call:
    post:
      operationId: ticketsCallCreate
      description: 'Call a waiting ticket out of order. Errors: invalid_transition,
        version_conflict.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: ticketId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketCallRequest'
        required: true
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /tickets/{ticketId}/finish:
    post:
      operationId: ticketsFinishCreate
      description: 'Errors: invalid_transition, version_conflict, register_not_open.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: ticketId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketFinishRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /tickets/{ticketId}/gaveup:
    post:
      operationId: ticketsGaveupCreate
      description: 'Errors: invalid_transition, version_conflict.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: ticketId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketActionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /tickets/{ticketId}/noshow:
    post:
      operationId: ticketsNoshowCreate
      description: 'Errors: invalid_transition, version_conflict.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: ticketId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketActionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /tickets/{ticketId}/recall:
    post:
      operationId: ticketsRecallCreate
      description: 'Errors: invalid_transition, version_conflict.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: ticketId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketActionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /tickets/{ticketId}/skip:
    post:
      operationId: ticketsSkipCreate
      description: 'Errors: invalid_transition, version_conflict.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: ticketId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketActionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
  /tickets/{ticketId}/undo:
    post:
      operationId: ticketsUndoCreate
      description: 'Errors: invalid_transition, version_conflict.'
      parameters:
      - in: header
        name: Idempotency-Key
        schema:
          type: string
          format: uuid
      - in: path
        name: ticketId
        schema:
          type: string
          format: uuid
        required: true
      tags:
      - tickets
      requestBody:
        content:
          application/json:
            schema:
              $ref: '#/components/schemas/TicketActionRequest'
      security:
      - tokenAuth: []
      responses:
        '200':
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/Ticket'
          description: ''
        4XX:
          content:
            application/json:
              schema:
                $ref: '#/components/schemas/ErrorResponse'
          description: ''
components:
  schemas:
    AccountDeletionRequest:
      type: object
      properties:
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - password
    AgendaDay:
      type: object
      properties:
        date:
          type: string
          format: date
        hours:
          allOf:
          - $ref: '#/components/schemas/Interval'
          nullable: true
        lunch:
          allOf:
          - $ref: '#/components/schemas/Interval'
          nullable: true
        blockedDay:
          allOf:
          - $ref: '#/components/schemas/BlockedDate'
          nullable: true
        appointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
          description: Without cancelled ones.
      required:
      - appointments
      - blockedDay
      - date
      - hours
      - lunch
    Appointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        queueName:
          type: string
        serviceName:
          type: string
        customerName:
          type: string
          description: Empty 90 days after the appointment.
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        durationMin:
          type: integer
        state:
          enum:
          - booked
          - cancelled
          - checkedIn
          - done
          type: string
        ticketCode:
          type: string
          nullable: true
        ticketState:
          enum:
          - waiting
          - called
          - inService
          - done
          - noShow
          - gaveUp
          - cancelled
          - null
          type: string
          nullable: true
        businessId:
          type: string
          format: uuid
        queueId:
          type: string
          format: uuid
        serviceId:
          type: string
          format: uuid
        phone:
          type: string
          nullable: true
        dayKey:
          type: string
          format: date
        recurrence:
          enum:
          - 7
          - 14
          - 21
          - 28
          - 30
          - null
          type: integer
          nullable: true
        seriesId:
          type: string
          format: uuid
          nullable: true
        skippedDates:
          type: array
          items:
            type: string
            format: date
          readOnly: true
          description: Later dates of the series that were closed, blocked or taken.
        source:
          enum:
          - link
          - counter
          type: string
        ticketId:
          type: string
          format: uuid
          nullable: true
        bookingUrl:
          type: string
          description: The customer's own page.
      required:
      - bookingUrl
      - businessId
      - customerName
      - dayKey
      - durationMin
      - end
      - id
      - phone
      - queueId
      - queueName
      - recurrence
      - seriesId
      - serviceId
      - serviceName
      - skippedDates
      - source
      - start
      - state
      - ticketCode
      - ticketId
      - ticketState
    AppointmentCreateRequest:
      type: object
      properties:
        serviceId:
          type: string
          format: uuid
        customerName:
          type: string
          minLength: 1
          maxLength: 40
        phone:
          type: string
          nullable: true
          description: 'Errors: invalid_phone, phone_missing_area_code.'
        start:
          type: string
          format: date-time
        queueId:
          type: string
          format: uuid
        recurrence:
          enum:
          - 7
          - 14
          - 21
          - 28
          - 30
          - null
          type: integer
          nullable: true
      required:
      - customerName
      - queueId
      - serviceId
      - start
    AttendantTotals:
      type: object
      properties:
        id:
          type: string
          format: uuid
          nullable: true
          description: Null for advances that name no member.
        name:
          type: string
          nullable: true
        takingsCents:
          type: integer
        advanceCents:
          type: integer
      required:
      - advanceCents
      - id
      - name
      - takingsCents
    Availability:
      type: object
      properties:
        status:
          enum:
          - open
          - day_blocked
          - outside_opening_hours
          - queue_paused
          - queue_full
          type: string
        nextOpeningAt:
          type: string
          format: date-time
          nullable: true
        closesAt:
          type: string
          format: date-time
          nullable: true
        resumesAt:
          type: string
          format: date-time
          nullable: true
          description: Set during lunch.
      required:
      - closesAt
      - nextOpeningAt
      - resumesAt
      - status
    BlockedDate:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        businessId:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date
        reason:
          type: string
          nullable: true
          maxLength: 80
      required:
      - businessId
      - date
      - id
    BlockedDateRequest:
      type: object
      properties:
        date:
          type: string
          format: date
        reason:
          type: string
          nullable: true
          maxLength: 80
      required:
      - date
    BlockedDay:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        businessId:
          type: string
          format: uuid
          readOnly: true
        date:
          type: string
          format: date
        reason:
          type: string
          nullable: true
          maxLength: 80
        appointments:
          type: array
          items:
            $ref: '#/components/schemas/Appointment'
          description: The date's uncancelled bookings.
      required:
      - appointments
      - businessId
      - date
      - id
    BoardQueue:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        publicSlug:
          type: string
        publicUrl:
          type: string
        availability:
          $ref: '#/components/schemas/Availability'
        waitingCount:
          type: integer
        estimate:
          allOf:
          - $ref: '#/components/schemas/WaitEstimate'
          nullable: true
          description: For somebody who joins now.
        letter:
          type: string
        isPaused:
          type: boolean
        tickets:
          type: array
          items:
            $ref: '#/components/schemas/Ticket'
          description: Called and in-service tickets, then waiting ones in call order.
      required:
      - availability
      - estimate
      - id
      - isPaused
      - letter
      - name
      - publicSlug
      - publicUrl
      - tickets
      - waitingCount
    BookingDay:
      type: object
      properties:
        date:
          type: string
          format: date
        status:
          enum:
          - available
          - full
          - closed
          - blocked
          type: string
        firstSlot:
          type: string
          format: date-time
          nullable: true
      required:
      - date
      - firstSlot
      - status
    BookingOptions:
      type: object
      properties:
        services:
          type: array
          items:
            $ref: '#/components/schemas/Service'
          description: Empty while the business has no hours.
        days:
          type: array
          items:
            $ref: '#/components/schemas/BookingDay'
          description: From today to the booking horizon.
      required:
      - days
      - services
    BookingRequest:
      type: object
      properties:
        serviceId:
          type: string
          format: uuid
        customerName:
          type: string
          minLength: 1
          maxLength: 40
        phone:
          type: string
          nullable: true
          description: 'Errors: invalid_phone, phone_missing_area_code.'
        start:
          type: string
          format: date-time
      required:
      - customerName
      - serviceId
      - start
    Business:
      type: object
      properties:
        name:
          type: string
          description: Empty until the owner finishes onboarding.
        colorHex:
          type: string
        logoUrl:
          type: string
          nullable: true
        timezone:
          type: string
        nearTurnThreshold:
          type: integer
        displayCodesOnly:
          type: boolean
          description: The TV shows and speaks no name.
        id:
          type: string
          format: uuid
        modules:
          $ref: '#/components/schemas/Modules'
        voiceOn:
          type: boolean
        openingHours:
          type: array
          items:
            $ref: '#/components/schemas/OpeningHours'
        subscription:
          $ref: '#/components/schemas/Subscription'
      required:
      - colorHex
      - displayCodesOnly
      - id
      - logoUrl
      - modules
      - name
      - nearTurnThreshold
      - openingHours
      - subscription
      - timezone
      - voiceOn
    BusinessDetail:
      type: object
      properties:
        name:
          type: string
          description: Empty until the owner finishes onboarding.
        colorHex:
          type: string
        logoUrl:
          type: string
          nullable: true
        timezone:
          type: string
        nearTurnThreshold:
          type: integer
        displayCodesOnly:
          type: boolean
          description: The TV shows and speaks no name.
        id:
          type: string
          format: uuid
        modules:
          $ref: '#/components/schemas/Modules'
        voiceOn:
          type: boolean
        openingHours:
          type: array
          items:
            $ref: '#/components/schemas/OpeningHours'
        subscription:
          $ref: '#/components/schemas/Subscription'
        ownerUid:
          type: string
          format: uuid
      required:
      - colorHex
      - displayCodesOnly
      - id
      - logoUrl
      - modules
      - name
      - nearTurnThreshold
      - openingHours
      - ownerUid
      - subscription
      - timezone
      - voiceOn
    CallNextRequest:
      type: object
      properties:
        servicePointId:
          type: string
          format: uuid
      required:
      - servicePointId
    CashMove:
      type: object
      properties:
        id:
          type: string
          format: uuid
        registerId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        edited:
          type: boolean
        type:
          enum:
          - withdrawal
          - advance
          type: string
        amountCents:
          type: integer
        note:
          type: string
        memberId:
          type: string
          format: uuid
          nullable: true
        memberName:
          type: string
          nullable: true
      required:
      - amountCents
      - createdAt
      - edited
      - id
      - memberId
      - memberName
      - note
      - registerId
      - type
    CashMoveCreateRequest:
      type: object
      properties:
        type:
          enum:
          - withdrawal
          - advance
          type: string
        amountCents:
          type: integer
          maximum: 100000000
          minimum: 1
        note:
          type: string
          maxLength: 80
        memberId:
          type: string
          format: uuid
          nullable: true
          description: Who received an advance.
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
          description: Clamped between the register's opening and the server's time.
      required:
      - amountCents
      - type
    DayStatistics:
      type: object
      properties:
        date:
          type: string
          format: date
        joinCount:
          type: integer
        servedCount:
          type: integer
        noShowCount:
          type: integer
        gaveUpCount:
          type: integer
        averageWaitSeconds:
          type: integer
          nullable: true
          description: Over served tickets. Null when there is none.
        previousWeek:
          allOf:
          - $ref: '#/components/schemas/DayTotals'
          nullable: true
          description: Seven days earlier. Null when that day had no tickets.
        joinCountByHour:
          type: array
          items:
            $ref: '#/components/schemas/HourCount'
          description: Every hour from the first join to the last.
        servedCountByService:
          type: array
          items:
            $ref: '#/components/schemas/ServedCount'
        servedCountByAttendant:
          type: array
          items:
            $ref: '#/components/schemas/ServedCount'
      required:
      - averageWaitSeconds
      - date
      - gaveUpCount
      - joinCount
      - joinCountByHour
      - noShowCount
      - previousWeek
      - servedCount
      - servedCountByAttendant
      - servedCountByService
    DayTotals:
      type: object
      properties:
        date:
          type: string
          format: date
        joinCount:
          type: integer
        servedCount:
          type: integer
        noShowCount:
          type: integer
        gaveUpCount:
          type: integer
        averageWaitSeconds:
          type: integer
          nullable: true
          description: Over served tickets. Null when there is none.
      required:
      - averageWaitSeconds
      - date
      - gaveUpCount
      - joinCount
      - noShowCount
      - servedCount
    Display:
      type: object
      properties:
        kind:
          enum:
          - tv
          - station
          type: string
        id:
          type: string
          format: uuid
        name:
          type: string
          description: May be empty. For an app, the member's name.
        isApp:
          type: boolean
        createdAt:
          type: string
          format: date-time
      required:
      - createdAt
      - id
      - isApp
      - kind
      - name
    DisplayKindRequest:
      type: object
      properties:
        kind:
          enum:
          - tv
          - station
          type: string
      required:
      - kind
    DisplayToken:
      type: object
      properties:
        token:
          type: string
          maxLength: 64
      required:
      - token
    DisplayTokenRequest:
      type: object
      properties:
        token:
          type: string
          minLength: 1
          maxLength: 64
      required:
      - token
    EditScopeRequest:
      type: object
      properties:
        scope:
          enum:
          - this
          - following
          type: string
          description: 'Default: this.'
    EntryValues:
      type: object
      properties:
        amountCents:
          type: integer
        ticketCode:
          type: string
        serviceName:
          type: string
        method:
          enum:
          - cash
          - pix
          - debit
          - credit
          type: string
        type:
          enum:
          - withdrawal
          - advance
          type: string
        note:
          type: string
        memberName:
          type: string
          nullable: true
      required:
      - amountCents
    Error:
      type: object
      properties:
        code:
          type: string
        detail:
          type: string
        attr:
          type: string
          nullable: true
      required:
      - attr
      - code
      - detail
    ErrorResponse:
      type: object
      properties:
        type:
          enum:
          - validation_error
          - client_error
          - server_error
          type: string
        errors:
          type: array
          items:
            $ref: '#/components/schemas/Error'
      required:
      - errors
      - type
    Expense:
      type: object
      properties:
        description:
          type: string
          maxLength: 80
        scope:
          enum:
          - business
          - personal
          type: string
        kind:
          enum:
          - fixed
          - variable
          type: string
        method:
          enum:
          - cash
          - pix
          - debit
          - credit
          type: string
        id:
          type: string
          format: uuid
          readOnly: true
        businessId:
          type: string
          format: uuid
          readOnly: true
        groupId:
          type: string
          format: uuid
          readOnly: true
        amountCents:
          type: integer
          maximum: 100000000
          minimum: 1
          description: The amount of this instalment.
        totalCents:
          type: integer
          readOnly: true
          description: The sum of the group's instalments.
        instalments:
          type: integer
          readOnly: true
        instalmentNo:
          type: integer
          readOnly: true
        firstDue:
          type: string
          format: date
          readOnly: true
        dueDate:
          type: string
          format: date
      required:
      - amountCents
      - businessId
      - description
      - dueDate
      - firstDue
      - groupId
      - id
      - instalmentNo
      - instalments
      - kind
      - method
      - scope
      - totalCents
    ExpenseCreateRequest:
      type: object
      properties:
        description:
          type: string
          minLength: 1
          maxLength: 80
        scope:
          enum:
          - business
          - personal
          type: string
        kind:
          enum:
          - fixed
          - variable
          type: string
        method:
          enum:
          - cash
          - pix
          - debit
          - credit
          type: string
        amountCents:
          type: integer
          maximum: 100000000
          minimum: 1
          description: The total of all instalments.
        instalments:
          type: integer
          maximum: 24
          minimum: 1
        firstDue:
          type: string
          format: date
        id:
          type: string
          format: uuid
          description: Becomes the groupId, and the id of the first instalment.
      required:
      - amountCents
      - description
      - firstDue
      - instalments
      - kind
      - method
      - scope
    HourCount:
      type: object
      properties:
        hour:
          type: integer
          description: 0 to 23, in the business's time zone.
        joinCount:
          type: integer
      required:
      - hour
      - joinCount
    Interval:
      type: object
      properties:
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
      required:
      - end
      - start
    Invite:
      type: object
      properties:
        id:
          type: string
          format: uuid
        inviteCode:
          type: string
        expiresAt:
          type: string
          format: date-time
      required:
      - expiresAt
      - id
      - inviteCode
    InviteAcceptRequest:
      type: object
      properties:
        inviteCode:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - inviteCode
    JoinRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        phone:
          type: string
          nullable: true
          description: 'Errors: invalid_phone, phone_missing_area_code.'
        priority:
          type: boolean
        priorityReason:
          enum:
          - elderly
          - pregnant
          - disabled
          - other
          - null
          type: string
          nullable: true
      required:
      - name
    JoinedTicket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        queueId:
          type: string
          format: uuid
        notifyToken:
          type: string
        code:
          type: string
        position:
          type: integer
          nullable: true
      required:
      - code
      - id
      - notifyToken
      - position
      - queueId
    LogoUploadRequest:
      type: object
      properties:
        imageBase64:
          type: string
          minLength: 1
          description: A JPEG, PNG or WebP file of at most 6 MB.
      required:
      - imageBase64
    Member:
      type: object
      properties:
        uid:
          type: string
          format: uuid
        businessId:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - attendant
          type: string
        displayName:
          type: string
      required:
      - businessId
      - displayName
      - role
      - uid
    MemberNotices:
      type: object
      properties:
        business:
          $ref: '#/components/schemas/PublicBusiness'
        isSubscribed:
          type: boolean
          description: In any browser.
      required:
      - business
      - isSubscribed
    ModuleChangesRequest:
      type: object
      properties:
        agenda:
          type: boolean
        register:
          type: boolean
        expenses:
          type: boolean
    Modules:
      type: object
      properties:
        agenda:
          type: boolean
        register:
          type: boolean
        expenses:
          type: boolean
      required:
      - agenda
      - expenses
      - register
    MonthRequest:
      type: object
      properties:
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
      required:
      - month
    MonthSummary:
      type: object
      properties:
        month:
          type: string
          pattern: ^\d{4}-\d{2}$
        inCents:
          type: integer
        outCents:
          type: integer
        leftCents:
          type: integer
        businessOutCents:
          type: integer
        personalOutCents:
          type: integer
        attendants:
          type: array
          items:
            $ref: '#/components/schemas/AttendantTotals'
        copyableExpenseCount:
          type: integer
          description: How many expenses POST /expenses/copy-fixed would add to this
            month.
      required:
      - attendants
      - businessOutCents
      - copyableExpenseCount
      - inCents
      - leftCents
      - month
      - outCents
      - personalOutCents
    NoticePage:
      type: object
      properties:
        url:
          type: string
      required:
      - url
    OpenedRegister:
      anyOf:
      - $ref: '#/components/schemas/Register'
      - $ref: '#/components/schemas/RegisterReference'
    OpeningHours:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Sunday.
        open:
          type: string
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        close:
          type: string
          description: 'At or before `open`: next day.'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        lunchStart:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        lunchEnd:
          type: string
          nullable: true
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - close
      - open
      - weekday
    OpeningHoursRequest:
      type: object
      properties:
        weekday:
          type: integer
          maximum: 6
          minimum: 0
          description: 0 is Sunday.
        open:
          type: string
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        close:
          type: string
          minLength: 1
          description: 'At or before `open`: next day.'
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        lunchStart:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
        lunchEnd:
          type: string
          nullable: true
          minLength: 1
          pattern: ^([01][0-9]|2[0-3]):[0-5][0-9]$
      required:
      - close
      - open
      - weekday
    OwnAppointment:
      type: object
      properties:
        id:
          type: string
          format: uuid
        queueName:
          type: string
        serviceName:
          type: string
        customerName:
          type: string
          description: Empty 90 days after the appointment.
        start:
          type: string
          format: date-time
        end:
          type: string
          format: date-time
        durationMin:
          type: integer
        state:
          enum:
          - booked
          - cancelled
          - checkedIn
          - done
          type: string
        ticketCode:
          type: string
          nullable: true
        ticketState:
          enum:
          - waiting
          - called
          - inService
          - done
          - noShow
          - gaveUp
          - cancelled
          - null
          type: string
          nullable: true
        bookingToken:
          type: string
        business:
          $ref: '#/components/schemas/PublicBusiness'
        queueSlug:
          type: string
        notifyToken:
          type: string
          nullable: true
        isDayBlocked:
          type: boolean
          readOnly: true
        isCancellable:
          type: boolean
          readOnly: true
      required:
      - bookingToken
      - business
      - customerName
      - durationMin
      - end
      - id
      - isCancellable
      - isDayBlocked
      - notifyToken
      - queueName
      - queueSlug
      - serviceName
      - start
      - state
      - ticketCode
      - ticketState
    OwnTicket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        state:
          enum:
          - waiting
          - called
          - inService
          - done
          - noShow
          - gaveUp
          - cancelled
          type: string
        position:
          type: integer
          nullable: true
          description: People ahead, while waiting.
        estimate:
          allOf:
          - $ref: '#/components/schemas/WaitEstimate'
          nullable: true
        calledAt:
          type: string
          format: date-time
          nullable: true
        servicePointName:
          type: string
          nullable: true
        callCount:
          type: integer
          description: Rises with each call and recall.
        version:
          type: integer
          description: Rises with each change, a recall included.
        queueId:
          type: string
          format: uuid
        queueSlug:
          type: string
        name:
          type: string
        priority:
          type: boolean
        joinedAt:
          type: string
          format: date-time
        scheduledAt:
          type: string
          format: date-time
          nullable: true
      required:
      - callCount
      - calledAt
      - code
      - estimate
      - id
      - joinedAt
      - name
      - position
      - priority
      - queueId
      - queueSlug
      - scheduledAt
      - servicePointName
      - state
      - version
    PaginatedRegisterSummaryList:
      type: object
      required:
      - results
      properties:
        next:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cD00ODY%3D"
        previous:
          type: string
          nullable: true
          format: uri
          example: http://api.example.org/accounts/?cursor=cj0xJnA9NDg3
        results:
          type: array
          items:
            $ref: '#/components/schemas/RegisterSummary'
    PairingApprovalRequest:
      type: object
      properties:
        userCode:
          type: string
          minLength: 1
          maxLength: 40
        name:
          type: string
          maxLength: 40
      required:
      - userCode
    PairingStatus:
      type: object
      properties:
        status:
          enum:
          - pending
          - paired
          - expired
          type: string
      required:
      - status
    PasswordChangeRequest:
      type: object
      properties:
        currentPassword:
          type: string
          minLength: 1
          maxLength: 128
        newPassword:
          type: string
          minLength: 1
          description: 'Errors: password_too_short (under 8 characters), password_too_common,
            password_entirely_numeric.'
          maxLength: 128
      required:
      - currentPassword
      - newPassword
    PasswordResetConfirmRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        code:
          type: string
          minLength: 1
          description: The 8 emailed digits.
          maxLength: 20
        password:
          type: string
          minLength: 1
          description: 'Errors: password_too_short (under 8 characters), password_too_common,
            password_entirely_numeric.'
          maxLength: 128
      required:
      - code
      - email
      - password
    PasswordResetRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        language:
          enum:
          - pt-BR
          - en
          type: string
          default: pt-BR
      required:
      - email
    PatchedAppointmentUpdateRequest:
      type: object
      properties:
        serviceId:
          type: string
          format: uuid
        customerName:
          type: string
          minLength: 1
          maxLength: 40
        phone:
          type: string
          nullable: true
          description: 'Errors: invalid_phone, phone_missing_area_code.'
        start:
          type: string
          format: date-time
        queueId:
          type: string
          format: uuid
        recurrence:
          enum:
          - 7
          - 14
          - 21
          - 28
          - 30
          - null
          type: integer
          nullable: true
        scope:
          enum:
          - this
          - following
          type: string
          description: 'Default: this.'
    PatchedBusinessUpdateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 60
        colorHex:
          type: string
          minLength: 1
          pattern: ^#[0-9a-fA-F]{6}$
        timezone:
          type: string
          minLength: 1
          maxLength: 64
        modules:
          $ref: '#/components/schemas/ModuleChangesRequest'
        voiceOn:
          type: boolean
        displayCodesOnly:
          type: boolean
        nearTurnThreshold:
          type: integer
          maximum: 20
          minimum: 0
        openingHours:
          type: array
          items:
            $ref: '#/components/schemas/OpeningHoursRequest'
          maxItems: 7
    PatchedCashMoveFieldsRequest:
      type: object
      properties:
        type:
          enum:
          - withdrawal
          - advance
          type: string
        amountCents:
          type: integer
          maximum: 100000000
          minimum: 1
        note:
          type: string
          maxLength: 80
        memberId:
          type: string
          format: uuid
          nullable: true
          description: Who received an advance.
    PatchedExpenseGroupRequest:
      type: object
      properties:
        description:
          type: string
          minLength: 1
          maxLength: 80
        scope:
          enum:
          - business
          - personal
          type: string
        kind:
          enum:
          - fixed
          - variable
          type: string
        method:
          enum:
          - cash
          - pix
          - debit
          - credit
          type: string
        amountCents:
          type: integer
          maximum: 100000000
          minimum: 1
          description: The total of all instalments.
        instalments:
          type: integer
          maximum: 24
          minimum: 1
        firstDue:
          type: string
          format: date
    PatchedExpenseRequest:
      type: object
      properties:
        description:
          type: string
          minLength: 1
          maxLength: 80
        scope:
          enum:
          - business
          - personal
          type: string
        kind:
          enum:
          - fixed
          - variable
          type: string
        method:
          enum:
          - cash
          - pix
          - debit
          - credit
          type: string
        amountCents:
          type: integer
          maximum: 100000000
          minimum: 1
          description: The amount of this instalment.
        dueDate:
          type: string
          format: date
    PatchedQueueRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
    PatchedRegisterCorrectionRequest:
      type: object
      properties:
        openingFloatCents:
          type: integer
          maximum: 100000000
          minimum: 0
        countedCents:
          type: integer
          maximum: 100000000
          minimum: 0
    PatchedServicePointRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
    PatchedServiceRecordFieldsRequest:
      type: object
      properties:
        serviceId:
          type: string
          format: uuid
        priceCents:
          type: integer
          maximum: 100000000
          minimum: 0
        method:
          enum:
          - cash
          - pix
          - debit
          - credit
          type: string
    PatchedServiceRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        priceCents:
          type: integer
          maximum: 100000000
          minimum: 0
        durationMin:
          type: integer
          maximum: 720
          minimum: 1
    PatchedTicketCorrectionRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        phone:
          type: string
          nullable: true
          description: 'Errors: invalid_phone, phone_missing_area_code.'
        priority:
          type: boolean
        priorityReason:
          enum:
          - elderly
          - pregnant
          - disabled
          - other
          - null
          type: string
          nullable: true
        expectedVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
    PixAccount:
      type: object
      properties:
        keyType:
          enum:
          - cpf
          - cnpj
          - phone
          - email
          - random
          type: string
        key:
          type: string
          description: 'Errors: invalid_pix_<keyType>, invalid_phone, phone_missing_area_code.'
          maxLength: 77
        merchantName:
          type: string
          maxLength: 60
        merchantCity:
          type: string
          maxLength: 60
      required:
      - key
      - keyType
      - merchantCity
      - merchantName
    PixAccountRequest:
      type: object
      properties:
        keyType:
          enum:
          - cpf
          - cnpj
          - phone
          - email
          - random
          type: string
        key:
          type: string
          minLength: 1
          description: 'Errors: invalid_pix_<keyType>, invalid_phone, phone_missing_area_code.'
          maxLength: 77
        merchantName:
          type: string
          minLength: 1
          maxLength: 60
        merchantCity:
          type: string
          minLength: 1
          maxLength: 60
      required:
      - key
      - keyType
      - merchantCity
      - merchantName
    PublicBusiness:
      type: object
      properties:
        name:
          type: string
          description: Empty until the owner finishes onboarding.
        colorHex:
          type: string
        logoUrl:
          type: string
          nullable: true
        timezone:
          type: string
        nearTurnThreshold:
          type: integer
        displayCodesOnly:
          type: boolean
          description: The TV shows and speaks no name.
      required:
      - colorHex
      - displayCodesOnly
      - logoUrl
      - name
      - nearTurnThreshold
      - timezone
    PublicQueue:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        publicSlug:
          type: string
        publicUrl:
          type: string
        availability:
          $ref: '#/components/schemas/Availability'
        waitingCount:
          type: integer
        estimate:
          allOf:
          - $ref: '#/components/schemas/WaitEstimate'
          nullable: true
          description: For somebody who joins now.
        business:
          $ref: '#/components/schemas/PublicBusiness'
        acceptsBookings:
          type: boolean
      required:
      - availability
      - business
      - estimate
      - id
      - name
      - publicSlug
      - publicUrl
      - waitingCount
    PublicSnapshot:
      type: object
      properties:
        version:
          type: integer
          description: Never decreases. Time alone doesn't raise it.
        serverTime:
          type: string
          format: date-time
        queue:
          $ref: '#/components/schemas/PublicQueue'
        tickets:
          type: array
          items:
            $ref: '#/components/schemas/PublicTicket'
      required:
      - queue
      - serverTime
      - tickets
      - version
    PublicTicket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        state:
          enum:
          - waiting
          - called
          - inService
          - done
          - noShow
          - gaveUp
          - cancelled
          type: string
        position:
          type: integer
          nullable: true
          description: People ahead, while waiting.
        estimate:
          allOf:
          - $ref: '#/components/schemas/WaitEstimate'
          nullable: true
        calledAt:
          type: string
          format: date-time
          nullable: true
        servicePointName:
          type: string
          nullable: true
        callCount:
          type: integer
          description: Rises with each call and recall.
        version:
          type: integer
          description: Rises with each change, a recall included.
      required:
      - callCount
      - calledAt
      - code
      - estimate
      - id
      - position
      - servicePointName
      - state
      - version
    PushKey:
      type: object
      properties:
        publicKey:
          type: string
          nullable: true
          description: The VAPID public key, or null when notices are not configured.
      required:
      - publicKey
    PushKeysRequest:
      type: object
      properties:
        p256dh:
          type: string
          minLength: 1
          maxLength: 88
        auth:
          type: string
          minLength: 1
          maxLength: 24
      required:
      - auth
      - p256dh
    PushSubscriptionRequest:
      type: object
      description: A browser's `PushSubscription.toJSON()`, and the language of its
        notices.
      properties:
        endpoint:
          type: string
          minLength: 1
          maxLength: 2048
        keys:
          $ref: '#/components/schemas/PushKeysRequest'
        language:
          enum:
          - pt-BR
          - en
          type: string
      required:
      - endpoint
      - keys
      - language
    Queue:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        businessId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 40
        letter:
          type: string
          readOnly: true
        order:
          type: integer
          readOnly: true
        publicSlug:
          type: string
          readOnly: true
        publicUrl:
          type: string
          readOnly: true
        isPaused:
          type: boolean
          readOnly: true
        dayKey:
          type: string
          format: date
          readOnly: true
          nullable: true
          description: The business day of the latest ticket.
        nextNumber:
          type: integer
          readOnly: true
          description: The number of the next regular ticket on `dayKey`.
      required:
      - businessId
      - dayKey
      - id
      - isPaused
      - letter
      - name
      - nextNumber
      - order
      - publicSlug
      - publicUrl
    QueueOrderRequest:
      type: object
      properties:
        queueIds:
          type: array
          items:
            type: string
            format: uuid
          maxItems: 25
      required:
      - queueIds
    QueuePauseRequest:
      type: object
      properties:
        isPaused:
          type: boolean
      required:
      - isPaused
    QueueRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - name
    RecentEvent:
      type: object
      properties:
        sequence:
          type: integer
        type:
          enum:
          - join
          - call
          - recall
          - booking
          type: string
        occurredAt:
          type: string
          format: date-time
        queueId:
          type: string
          format: uuid
        queueName:
          type: string
        name:
          type: string
        source:
          enum:
          - web
          - counter
          - station
          - booking
          type: string
        ticketId:
          type: string
          format: uuid
          nullable: true
        code:
          type: string
          nullable: true
        servicePointName:
          type: string
          nullable: true
        start:
          type: string
          format: date-time
          nullable: true
          description: For a booking event, the booked time.
      required:
      - code
      - name
      - occurredAt
      - queueId
      - queueName
      - sequence
      - servicePointName
      - source
      - ticketId
      - type
    Register:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dayKey:
          type: string
          format: date
        state:
          enum:
          - open
          - closed
          type: string
        businessId:
          type: string
          format: uuid
        openedAt:
          type: string
          format: date-time
        closedAt:
          type: string
          format: date-time
          nullable: true
        edited:
          type: boolean
          description: Whether anything changed after closing.
        openingFloatCents:
          type: integer
        takingsCents:
          type: integer
        takingsCentsByMethod:
          $ref: '#/components/schemas/TakingsByMethod'
        withdrawalCents:
          type: integer
        advanceCents:
          type: integer
        expectedCents:
          type: integer
          description: Float + cash service records - withdrawals - advances.
        countedCents:
          type: integer
          nullable: true
        differenceCents:
          type: integer
          nullable: true
          description: Counted - expected.
        openedByName:
          type: string
        serviceRecords:
          type: array
          items:
            $ref: '#/components/schemas/ServiceRecord'
          description: Newest first.
        cashMoves:
          type: array
          items:
            $ref: '#/components/schemas/CashMove'
          description: Newest first.
        edits:
          type: array
          items:
            $ref: '#/components/schemas/RegisterEdit'
          description: Newest first.
      required:
      - advanceCents
      - businessId
      - cashMoves
      - closedAt
      - countedCents
      - dayKey
      - differenceCents
      - edited
      - edits
      - expectedCents
      - id
      - openedAt
      - openedByName
      - openingFloatCents
      - serviceRecords
      - state
      - takingsCents
      - takingsCentsByMethod
      - withdrawalCents
    RegisterCloseRequest:
      type: object
      properties:
        countedCents:
          type: integer
          maximum: 100000000
          minimum: 0
      required:
      - countedCents
    RegisterEdit:
      type: object
      properties:
        id:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        authorName:
          type: string
        subject:
          enum:
          - openingFloat
          - countedAmount
          - serviceRecord
          - cashMove
          type: string
        before:
          allOf:
          - $ref: '#/components/schemas/EntryValues'
          nullable: true
          description: Null for an addition.
        after:
          allOf:
          - $ref: '#/components/schemas/EntryValues'
          nullable: true
          description: Null for a deletion.
      required:
      - after
      - authorName
      - before
      - createdAt
      - id
      - subject
    RegisterOpenRequest:
      type: object
      properties:
        openingFloatCents:
          type: integer
          maximum: 100000000
          minimum: 0
      required:
      - openingFloatCents
    RegisterReference:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dayKey:
          type: string
          format: date
        state:
          enum:
          - open
          - closed
          type: string
      required:
      - dayKey
      - id
      - state
    RegisterStatus:
      type: object
      properties:
        isOpen:
          type: boolean
        pixAccount:
          allOf:
          - $ref: '#/components/schemas/PixAccount'
          nullable: true
      required:
      - isOpen
      - pixAccount
    RegisterSummary:
      type: object
      properties:
        id:
          type: string
          format: uuid
        dayKey:
          type: string
          format: date
        state:
          enum:
          - open
          - closed
          type: string
        businessId:
          type: string
          format: uuid
        openedAt:
          type: string
          format: date-time
        closedAt:
          type: string
          format: date-time
          nullable: true
        edited:
          type: boolean
          description: Whether anything changed after closing.
        openingFloatCents:
          type: integer
        takingsCents:
          type: integer
        takingsCentsByMethod:
          $ref: '#/components/schemas/TakingsByMethod'
        withdrawalCents:
          type: integer
        advanceCents:
          type: integer
        expectedCents:
          type: integer
          description: Float + cash service records - withdrawals - advances.
        countedCents:
          type: integer
          nullable: true
        differenceCents:
          type: integer
          nullable: true
          description: Counted - expected.
      required:
      - advanceCents
      - businessId
      - closedAt
      - countedCents
      - dayKey
      - differenceCents
      - edited
      - expectedCents
      - id
      - openedAt
      - openingFloatCents
      - state
      - takingsCents
      - takingsCentsByMethod
      - withdrawalCents
    ServedCount:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        servedCount:
          type: integer
      required:
      - id
      - name
      - servedCount
    Service:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        businessId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 40
        priceCents:
          type: integer
          maximum: 100000000
          minimum: 0
        durationMin:
          type: integer
          maximum: 720
          minimum: 1
      required:
      - businessId
      - durationMin
      - id
      - name
      - priceCents
    ServicePoint:
      type: object
      properties:
        id:
          type: string
          format: uuid
          readOnly: true
        businessId:
          type: string
          format: uuid
          readOnly: true
        name:
          type: string
          maxLength: 40
      required:
      - businessId
      - id
      - name
    ServicePointRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
      required:
      - name
    ServiceRecord:
      type: object
      properties:
        id:
          type: string
          format: uuid
        registerId:
          type: string
          format: uuid
        createdAt:
          type: string
          format: date-time
        edited:
          type: boolean
        serviceId:
          type: string
          format: uuid
        priceCents:
          type: integer
          maximum: 100000000
          minimum: 0
        method:
          enum:
          - cash
          - pix
          - debit
          - credit
          type: string
        serviceName:
          type: string
        ticketId:
          type: string
          format: uuid
        ticketCode:
          type: string
        customerName:
          type: string
          description: Empty once the retention period has passed.
        attendantUid:
          type: string
          format: uuid
        attendantName:
          type: string
      required:
      - attendantName
      - attendantUid
      - createdAt
      - customerName
      - edited
      - id
      - method
      - priceCents
      - registerId
      - serviceId
      - serviceName
      - ticketCode
      - ticketId
    ServiceRecordFieldsRequest:
      type: object
      properties:
        serviceId:
          type: string
          format: uuid
        priceCents:
          type: integer
          maximum: 100000000
          minimum: 0
        method:
          enum:
          - cash
          - pix
          - debit
          - credit
          type: string
      required:
      - method
      - priceCents
      - serviceId
    ServiceRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        priceCents:
          type: integer
          maximum: 100000000
          minimum: 0
        durationMin:
          type: integer
          maximum: 720
          minimum: 1
      required:
      - durationMin
      - name
      - priceCents
    Session:
      type: object
      properties:
        user:
          $ref: '#/components/schemas/User'
        member:
          allOf:
          - $ref: '#/components/schemas/Member'
          nullable: true
      required:
      - member
      - user
    SignInRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          maxLength: 128
      required:
      - email
      - password
    SignUpRequest:
      type: object
      properties:
        email:
          type: string
          format: email
          minLength: 1
          maxLength: 254
        password:
          type: string
          minLength: 1
          description: 'Errors: password_too_short (under 8 characters), password_too_common,
            password_entirely_numeric.'
          maxLength: 128
        displayName:
          type: string
          minLength: 1
          maxLength: 40
        inviteCode:
          type: string
          maxLength: 40
      required:
      - displayName
      - email
      - password
    Slot:
      type: object
      properties:
        start:
          type: string
          format: date-time
      required:
      - start
    StaffSnapshot:
      type: object
      properties:
        version:
          type: integer
          description: Never decreases. Time alone doesn't raise it.
        serverTime:
          type: string
          format: date-time
        dayKey:
          type: string
          format: date
        business:
          $ref: '#/components/schemas/Business'
        availability:
          $ref: '#/components/schemas/Availability'
        servicePoints:
          type: array
          items:
            $ref: '#/components/schemas/ServicePoint'
        queues:
          type: array
          items:
            $ref: '#/components/schemas/BoardQueue'
        recentEvents:
          type: array
          items:
            $ref: '#/components/schemas/RecentEvent'
          description: Oldest first.
      required:
      - availability
      - business
      - dayKey
      - queues
      - recentEvents
      - serverTime
      - servicePoints
      - version
    StartedPairing:
      type: object
      properties:
        token:
          type: string
          maxLength: 64
        userCode:
          type: string
      required:
      - token
      - userCode
    StationJoinRequest:
      type: object
      properties:
        queueId:
          type: string
          format: uuid
        name:
          type: string
          minLength: 1
          maxLength: 40
        priority:
          type: boolean
      required:
      - name
      - queueId
    StationQueue:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        availability:
          $ref: '#/components/schemas/Availability'
        waitingCount:
          type: integer
        estimate:
          allOf:
          - $ref: '#/components/schemas/WaitEstimate'
          nullable: true
          description: For somebody who joins now.
      required:
      - availability
      - estimate
      - id
      - name
      - waitingCount
    StationSnapshot:
      type: object
      properties:
        version:
          type: integer
          description: Never decreases. Time alone doesn't raise it.
        serverTime:
          type: string
          format: date-time
        business:
          $ref: '#/components/schemas/PublicBusiness'
        queues:
          type: array
          items:
            $ref: '#/components/schemas/StationQueue'
      required:
      - business
      - queues
      - serverTime
      - version
    StationTicket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        queueName:
          type: string
        position:
          type: integer
          nullable: true
      required:
      - code
      - id
      - position
      - queueName
    StatisticsHistory:
      type: object
      properties:
        results:
          type: array
          items:
            $ref: '#/components/schemas/DayTotals'
        nextCursor:
          type: string
          format: date
          nullable: true
      required:
      - nextCursor
      - results
    StreamSnapshot:
      anyOf:
      - $ref: '#/components/schemas/StaffSnapshot'
      - $ref: '#/components/schemas/PublicSnapshot'
      - $ref: '#/components/schemas/TvSnapshot'
      - $ref: '#/components/schemas/StationSnapshot'
    Subscription:
      type: object
      properties:
        status:
          enum:
          - trial
          - active
          - expired
          type: string
          readOnly: true
        trialEndsAt:
          type: string
          format: date-time
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - expiresAt
      - status
      - trialEndsAt
    SubscriptionReportRequest:
      type: object
      properties:
        status:
          enum:
          - trial
          - active
          - expired
          type: string
        expiresAt:
          type: string
          format: date-time
          nullable: true
      required:
      - status
    TakingsByMethod:
      type: object
      properties:
        cash:
          type: integer
        pix:
          type: integer
        debit:
          type: integer
        credit:
          type: integer
      required:
      - cash
      - credit
      - debit
      - pix
    TeamMember:
      type: object
      properties:
        uid:
          type: string
          format: uuid
        businessId:
          type: string
          format: uuid
        role:
          enum:
          - owner
          - attendant
          type: string
        displayName:
          type: string
        email:
          type: string
      required:
      - businessId
      - displayName
      - email
      - role
      - uid
    Ticket:
      type: object
      description: A ticket as staff see it. `estimate` is set only in lists and snapshots.
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        state:
          enum:
          - waiting
          - called
          - inService
          - done
          - noShow
          - gaveUp
          - cancelled
          type: string
        position:
          type: integer
          nullable: true
          description: People ahead, while waiting.
        estimate:
          allOf:
          - $ref: '#/components/schemas/WaitEstimate'
          nullable: true
        calledAt:
          type: string
          format: date-time
          nullable: true
        servicePointName:
          type: string
          nullable: true
        version:
          type: integer
          description: Rises with each change, a recall included.
        queueId:
          type: string
          format: uuid
        name:
          type: string
        phone:
          type: string
          nullable: true
        priority:
          type: boolean
        priorityReason:
          enum:
          - elderly
          - pregnant
          - disabled
          - other
          - null
          type: string
          nullable: true
        source:
          enum:
          - web
          - counter
          - station
          - booking
          type: string
        joinedAt:
          type: string
          format: date-time
        scheduledAt:
          type: string
          format: date-time
          nullable: true
        checkedInAt:
          type: string
          format: date-time
          nullable: true
        appointmentId:
          type: string
          format: uuid
          nullable: true
        bookedServiceId:
          type: string
          format: uuid
          nullable: true
        startedAt:
          type: string
          format: date-time
          nullable: true
        finishedAt:
          type: string
          format: date-time
          nullable: true
        servicePointId:
          type: string
          format: uuid
          nullable: true
        attendantUid:
          type: string
          format: uuid
          nullable: true
        nearNotified:
          type: boolean
      required:
      - attendantUid
      - calledAt
      - checkedInAt
      - code
      - estimate
      - finishedAt
      - id
      - joinedAt
      - name
      - nearNotified
      - phone
      - position
      - priority
      - priorityReason
      - queueId
      - scheduledAt
      - servicePointId
      - servicePointName
      - source
      - startedAt
      - state
      - version
    TicketActionRequest:
      type: object
      properties:
        expectedVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
    TicketCallRequest:
      type: object
      properties:
        servicePointId:
          type: string
          format: uuid
        expectedVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
      required:
      - servicePointId
    TicketCreateRequest:
      type: object
      properties:
        name:
          type: string
          minLength: 1
          maxLength: 40
        phone:
          type: string
          nullable: true
          description: 'Errors: invalid_phone, phone_missing_area_code.'
        priority:
          type: boolean
        priorityReason:
          enum:
          - elderly
          - pregnant
          - disabled
          - other
          - null
          type: string
          nullable: true
        id:
          type: string
          format: uuid
        joinedAt:
          type: string
          format: date-time
          description: Clamped to the server's time.
      required:
      - name
    TicketFinishRequest:
      type: object
      properties:
        expectedVersion:
          type: integer
          maximum: 2147483647
          minimum: 1
        serviceRecords:
          type: array
          items:
            $ref: '#/components/schemas/ServiceRecordFieldsRequest'
    Token:
      type: object
      properties:
        token:
          type: string
      required:
      - token
    TvBooking:
      type: object
      properties:
        id:
          type: string
          format: uuid
        start:
          type: string
          format: date-time
        name:
          type: string
          nullable: true
        queueName:
          type: string
      required:
      - id
      - name
      - queueName
      - start
    TvBusiness:
      type: object
      properties:
        name:
          type: string
          description: Empty until the owner finishes onboarding.
        colorHex:
          type: string
        logoUrl:
          type: string
          nullable: true
        timezone:
          type: string
        nearTurnThreshold:
          type: integer
        displayCodesOnly:
          type: boolean
          description: The TV shows and speaks no name.
        voiceOn:
          type: boolean
      required:
      - colorHex
      - displayCodesOnly
      - logoUrl
      - name
      - nearTurnThreshold
      - timezone
      - voiceOn
    TvCall:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
          nullable: true
        state:
          enum:
          - waiting
          - called
          - inService
          - done
          - noShow
          - gaveUp
          - cancelled
          type: string
        queueName:
          type: string
        servicePointName:
          type: string
          nullable: true
      required:
      - code
      - id
      - name
      - queueName
      - servicePointName
      - state
    TvCallEvent:
      type: object
      properties:
        sequence:
          type: integer
        occurredAt:
          type: string
          format: date-time
        code:
          type: string
        name:
          type: string
          nullable: true
        queueName:
          type: string
        servicePointName:
          type: string
          nullable: true
      required:
      - code
      - name
      - occurredAt
      - queueName
      - sequence
      - servicePointName
    TvQueue:
      type: object
      properties:
        id:
          type: string
          format: uuid
        name:
          type: string
        publicSlug:
          type: string
        publicUrl:
          type: string
        availability:
          $ref: '#/components/schemas/Availability'
        waitingCount:
          type: integer
        estimate:
          allOf:
          - $ref: '#/components/schemas/WaitEstimate'
          nullable: true
          description: For somebody who joins now.
        nextTickets:
          type: array
          items:
            $ref: '#/components/schemas/TvTicket'
          readOnly: true
          description: At most five, in call order.
      required:
      - availability
      - estimate
      - id
      - name
      - nextTickets
      - publicSlug
      - publicUrl
      - waitingCount
    TvSnapshot:
      type: object
      properties:
        version:
          type: integer
        serverTime:
          type: string
          format: date-time
        business:
          $ref: '#/components/schemas/TvBusiness'
        queues:
          type: array
          items:
            $ref: '#/components/schemas/TvQueue'
        currentCall:
          allOf:
          - $ref: '#/components/schemas/TvCall'
          nullable: true
        recentCalls:
          type: array
          items:
            $ref: '#/components/schemas/TvCall'
          description: Latest first.
        bookings:
          type: array
          items:
            $ref: '#/components/schemas/TvBooking'
          description: Today's next ones, by start time.
        recentEvents:
          type: array
          items:
            $ref: '#/components/schemas/TvCallEvent'
          description: Oldest first.
      required:
      - bookings
      - business
      - currentCall
      - queues
      - recentCalls
      - recentEvents
      - serverTime
      - version
    TvTicket:
      type: object
      properties:
        id:
          type: string
          format: uuid
        code:
          type: string
        name:
          type: string
          nullable: true
      required:
      - code
      - id
      - name
    User:
      type: object
      properties:
        id:
          type: string
          format: uuid
        email:
          type: string
        displayName:
          type: string
      required:
      - displayName
      - email
      - id
    WaitEstimate:
      type: object
      properties:
        minMinutes:
          type: integer
        maxMinutes:
          type: integer
      required:
      - maxMinutes
      - minMinutes
  securitySchemes:
    displayToken:
      type: http
      scheme: bearer
    tokenAuth:
      type: http
      scheme: bearer
servers:
- url: /api/v1
