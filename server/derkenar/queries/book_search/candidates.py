"""Reads a bounded number of matching documents, the most promising ones first."""

from typing import NamedTuple

from sqlalchemy import Executable, Integer, Text, any_, bindparam, cast, func, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY, TSQUERY

from derkenar.extensions import db
from derkenar.models.book_index import PopularityTier, SearchDocument
from derkenar.queries.book_search.terms import SearchTerms

CANDIDATE_LIMIT = bindparam("candidate_limit", type_=Integer)


class Candidate(NamedTuple):
    # Most candidates are discarded, so their ids are not parsed.
    book_id: str
    work_id: str
    title_key: str
    popularity: int
    completeness: int
    matches_whole_words: bool


def select_candidates() -> Executable:
    """PostgreSQL runs the branches of a UNION ALL in order and skips those after the limit."""
    matches = SearchDocument.lexemes.bool_op("@@")
    documents = select(
        cast(SearchDocument.book_id, Text),
        cast(SearchDocument.work_id, Text),
        SearchDocument.title_key,
        SearchDocument.popularity,
        SearchDocument.completeness,
        matches(cast(bindparam("whole_word_tsquery"), TSQUERY)).label("matches_whole_words"),
    )
    by_popularity = SearchDocument.popularity.desc()
    has_exact_title = SearchDocument.title_key == any_(bindparam("title_keys", type_=ARRAY(Text)))
    matching_documents = documents.where(
        matches(cast(bindparam("index_tsquery"), TSQUERY)),
        # The function form of @@ filters rows without using the index.
        func.ts_match_vq(SearchDocument.lexemes, cast(bindparam("tsquery"), TSQUERY)),
    )
    top_tier, *other_tiers = (
        matching_documents.where(SearchDocument.tier == tier.value) for tier in PopularityTier
    )
    branches = [
        documents.where(has_exact_title).order_by(by_popularity),
        top_tier.order_by(by_popularity),
        *other_tiers,
    ]
    # MATERIALIZED hides the limit from the planner, which would otherwise prefer a table scan.
    materialized = [select(branch.cte().prefix_with("MATERIALIZED")) for branch in branches]
    return union_all(*materialized).limit(CANDIDATE_LIMIT)


CANDIDATES = select_candidates()


def fetch_candidates(terms: SearchTerms, limit: int) -> list[Candidate]:
    parameters = {
        "tsquery": terms.tsquery,
        "index_tsquery": terms.index_tsquery,
        "whole_word_tsquery": terms.whole_word_tsquery,
        "title_keys": sorted(terms.title_keys),
        "candidate_limit": limit,
    }
    return [Candidate(*row) for row in db.session.execute(CANDIDATES, parameters).all()]
