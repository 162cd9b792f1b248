from django.urls import path

from chamae.businesses.views import business, catalog, logo, notices, session, team

urlpatterns = [
    path("auth/users", session.SignUpView.as_view()),
    path("auth/session", session.SessionView.as_view()),
    path("auth/delete-account", session.AccountDeletionView.as_view()),
    path("business", business.BusinessView.as_view()),
    path("business/logo", logo.LogoView.as_view()),
    path("subscription", business.SubscriptionView.as_view()),
    path("notice-page", notices.NoticePageView.as_view()),
    path("members", team.MemberListView.as_view()),
    path("members/<uuid:member_id>", team.MemberView.as_view()),
    path("invites", team.InviteListView.as_view()),
    path("invites/accept", team.InviteAcceptView.as_view()),
    path("invites/<uuid:invite_id>", team.InviteView.as_view()),
    path("services", catalog.ServiceListView.as_view()),
    path("services/<uuid:item_id>", catalog.ServiceView.as_view()),
    path("service-points", catalog.ServicePointListView.as_view()),
    path("service-points/<uuid:item_id>", catalog.ServicePointView.as_view()),
]
