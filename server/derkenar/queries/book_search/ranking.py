import math

from derkenar.queries.book_search.candidates import Candidate
from derkenar.queries.book_search.terms import SearchTerms

BATCH_SIZE = 100

# One point equals a factor of e in the number of shelves that hold a book.
EXACT_TITLE_POINTS = 100
WHOLE_TITLE_POINTS = 6
TITLE_START_POINTS = 2
WHOLE_WORD_POINTS = 2


def rank_works(candidates: list[Candidate], terms: SearchTerms, start_index: int) -> list[str]:
    """Return one book id per work. From `start_index` on, these are the best editions, best first.

    Each batch is ranked on its own, so reading further candidates never reorders earlier pages,
    and a batch whose works all precede `start_index` only needs to be counted.
    """
    query_words = {word for title_key in terms.title_keys for word in title_key.split()}

    def build_sort_key(candidate: Candidate) -> tuple[float, int, int, str]:
        score = score_candidate(candidate, terms, query_words)
        return -score, len(candidate.title_key), -candidate.completeness, candidate.title_key

    book_ids_by_work: dict[str, str] = {}
    for offset in range(0, len(candidates), BATCH_SIZE):
        batch = candidates[offset : offset + BATCH_SIZE]
        if len(book_ids_by_work) + len(batch) > start_index:
            batch.sort(key=build_sort_key)
        for candidate in batch:
            book_ids_by_work.setdefault(candidate.work_id, candidate.book_id)
    return list(book_ids_by_work.values())


def score_candidate(candidate: Candidate, terms: SearchTerms, query_words: set[str]) -> float:
    score = math.log1p(candidate.popularity)
    if candidate.title_key in terms.title_keys:
        score += EXACT_TITLE_POINTS
    title_words = candidate.title_key.split()
    if query_words.issuperset(title_words):
        score += WHOLE_TITLE_POINTS * min(1, len(title_words) / terms.word_count)
    if candidate.title_key.startswith(tuple(terms.title_keys)):
        score += TITLE_START_POINTS
    if candidate.matches_whole_words:
        score += WHOLE_WORD_POINTS
    return score
