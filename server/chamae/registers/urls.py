from django.urls import path

from chamae.registers.views import entries, pix_accounts, registers

urlpatterns = [
    path("register", registers.CurrentRegisterView.as_view()),
    path("register/status", registers.RegisterStatusView.as_view()),
    path("register/history", registers.RegisterHistoryView.as_view()),
    path("register/<uuid:register_id>", registers.RegisterView.as_view()),
    path("register/<uuid:register_id>/close", registers.RegisterCloseView.as_view()),
    path("register/<uuid:register_id>/cash-moves", entries.CashMoveListView.as_view()),
    path("cash-moves/<uuid:move_id>", entries.CashMoveView.as_view()),
    path("service-records/<uuid:record_id>", entries.ServiceRecordView.as_view()),
    path("pix-account", pix_accounts.PixAccountView.as_view()),
]
