import json
import re
from collections import Counter

from derkenar.openapi import build_document


def test_every_reference_resolves():
    document = build_document()

    references = set(re.findall(r'#/components/schemas/([^"]+)', json.dumps(document)))

    assert references - document["components"]["schemas"].keys() == set()


def test_operation_ids_are_unique():
    paths = build_document()["paths"].values()

    counts = Counter(operation["operationId"] for path in paths for operation in path.values())

    assert [name for name, count in counts.items() if count > 1] == []
