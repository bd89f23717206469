from django.db import transaction
from django.db.models import Func, IntegerField, Model, OuterRef, QuerySet, Subquery
from django.shortcuts import get_object_or_404
from django.utils.decorators import method_decorator
from django.views.decorators.gzip import gzip_page
from rest_framework import mixins
from rest_framework.viewsets import ReadOnlyModelViewSet

from accounts.authentication import get_request_user
from history.filters import SessionSearchFilter
from history.pagination import SessionPagination
from history.serializers import SessionDetailSerializer, SessionSerializer
from photos.models import PhotoScan
from translation.models import Session, SessionState, Utterance


def count_session_rows(rows: QuerySet[Model]) -> Subquery:
    # A subquery counts for one page only, where a join would aggregate the user's whole history.
    row_count = Func("id", function="COUNT", output_field=IntegerField())
    return Subquery(rows.filter(session=OuterRef("id")).order_by().values(row_count=row_count))


@method_decorator(gzip_page, name="retrieve")
class SessionViewSet(mixins.UpdateModelMixin, mixins.DestroyModelMixin, ReadOnlyModelViewSet[Session]):
    """The user's saved sessions, newest first."""

    queryset = Session.objects.filter(state=SessionState.SAVED).annotate(
        utterance_count=count_session_rows(Utterance.objects.all()),
        page_count=count_session_rows(PhotoScan.objects.all()),
    )
    pagination_class = SessionPagination
    filter_backends = [SessionSearchFilter]

    def get_queryset(self) -> QuerySet[Session]:
        return super().get_queryset().filter(user=get_request_user(self.request))

    def get_serializer_class(self) -> type[SessionSerializer]:
        return SessionDetailSerializer if self.action == "retrieve" else SessionSerializer

    @transaction.atomic
    def perform_destroy(self, instance: Session) -> None:
        # The row lock keeps a background task from adding content while the cascade runs.
        get_object_or_404(Session.objects.select_for_update(), id=instance.id).delete()
