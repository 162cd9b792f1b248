"""The words in exported files: column headings and the stored choice values."""

LANGUAGES = ("pt-BR", "en")

# Each value holds one label per entry of LANGUAGES.
_LABELS = {
    "date": ("Data", "Date"),
    "time": ("Hora", "Time"),
    "code": ("Senha", "Ticket"),
    "customer": ("Cliente", "Customer"),
    "queue": ("Fila", "Queue"),
    "service": ("Serviço", "Service"),
    "attendant": ("Atendente", "Attendant"),
    "service_point": ("Ponto de atendimento", "Service point"),
    "method": ("Forma de pagamento", "Payment method"),
    "amount": ("Valor (R$)", "Amount (R$)"),
    "edited": ("Editado", "Edited"),
    "type": ("Tipo", "Type"),
    "recipient": ("Para", "Paid to"),
    "note": ("Observação", "Note"),
    "due_date": ("Vencimento", "Due date"),
    "description": ("Descrição", "Description"),
    "scope": ("Conta", "Scope"),
    "instalment_no": ("Parcela", "Instalment"),
    "instalments": ("Total de parcelas", "Instalment count"),
    "priority": ("Preferencial", "Priority"),
    "source": ("Origem", "Source"),
    "state": ("Situação", "State"),
    "joined_at": ("Entrada", "Joined"),
    "called_at": ("Chamada", "Called"),
    "finished_at": ("Fim", "Ended"),
    "wait_minutes": ("Espera (min)", "Wait (min)"),
    "yes": ("Sim", "Yes"),
    "no": ("Não", "No"),
    "cash": ("Dinheiro", "Cash"),
    "pix": ("PIX", "PIX"),
    "debit": ("Débito", "Debit"),
    "credit": ("Crédito", "Credit"),
    "withdrawal": ("Sangria", "Withdrawal"),
    "advance": ("Vale", "Advance"),
    "business": ("Negócio", "Business"),
    "personal": ("Pessoal", "Personal"),
    "fixed": ("Fixa", "Fixed"),
    "variable": ("Variável", "Variable"),
    "web": ("Link", "Link"),
    "counter": ("Balcão", "Counter"),
    "station": ("Totem", "Station"),
    "booking": ("Agenda", "Booking"),
    "waiting": ("Esperando", "Waiting"),
    "called": ("Chamado", "Called"),
    "inService": ("Em atendimento", "In service"),
    "done": ("Atendido", "Served"),
    "noShow": ("Não compareceu", "No-show"),
    "gaveUp": ("Desistiu", "Gave up"),
}


def get_labels(language: str) -> dict[str, str]:
    language_index = LANGUAGES.index(language)
    return {key: labels[language_index] for key, labels in _LABELS.items()}
