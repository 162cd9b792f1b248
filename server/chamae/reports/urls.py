from django.urls import path

from chamae.reports import views

urlpatterns = [
    path("stats", views.StatisticsView.as_view()),
    path("stats/history", views.StatisticsHistoryView.as_view()),
    path("month-summary", views.MonthSummaryView.as_view()),
    path("export", views.ExportView.as_view()),
]
