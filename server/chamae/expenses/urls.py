from django.urls import path

from chamae.expenses import views

urlpatterns = [
    path("expenses", views.ExpenseListView.as_view()),
    path("expenses/copy-fixed", views.FixedExpenseCopyView.as_view()),
    path("expenses/<uuid:expense_id>", views.ExpenseView.as_view()),
    path("expense-groups/<uuid:group_id>", views.ExpenseGroupView.as_view()),
]
