from typing import TypeVar

from django.db.models import Exists, Model, OuterRef, Q, QuerySet
from rest_framework.filters import SearchFilter
from rest_framework.request import Request
from rest_framework.views import APIView

from config.errors import InvalidRequestError
from translation.models import Session

ModelT = TypeVar("ModelT", bound=Model)
RowT = TypeVar("RowT")

# Each term is one subquery.
MAX_SEARCH_TERMS = 30
SEARCHED_FIELDS = [
    "title",
    "summary",
    "utterances__source_text",
    "utterances__translated_text",
    "scans__blocks__text",
    "scans__blocks__translated",
]


class SessionSearchFilter(SearchFilter):
    """Each term may occur anywhere in the session. DRF's own filter needs all terms in the same utterance."""

    def filter_queryset(
        self, request: Request, queryset: QuerySet[ModelT, RowT], view: APIView
    ) -> QuerySet[ModelT, RowT]:
        terms = self.get_search_terms(request)
        if len(terms) > MAX_SEARCH_TERMS:
            raise InvalidRequestError(f"search has {len(terms)} terms, which exceeds {MAX_SEARCH_TERMS=}")
        for term in terms:
            condition = Q()
            for field_name in SEARCHED_FIELDS:
                condition |= Q((f"{field_name}__unaccent__icontains", term))
            queryset = queryset.filter(Exists(Session.objects.filter(condition, id=OuterRef("id"))))
        return queryset
