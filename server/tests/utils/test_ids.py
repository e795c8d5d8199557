from derkenar.utils.ids import generate_ordered_id


def test_ids_sort_by_creation_time(time_machine):
    ids = []
    for seconds in range(20):
        time_machine.move_to(seconds)
        ids.append(generate_ordered_id())

    assert ids == sorted(ids)


def test_ids_of_one_millisecond_differ(time_machine):
    time_machine.move_to(0, tick=False)

    assert generate_ordered_id() != generate_ordered_id()
