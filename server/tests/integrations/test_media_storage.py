import threading

import gevent.monkey

from derkenar.integrations.media_storage import run_storage_call


def test_directory_storage_stays_on_the_calling_thread_under_gevent(monkeypatch):
    monkeypatch.setattr(gevent.monkey, "is_module_patched", lambda _name: True)

    assert run_storage_call(threading.get_ident) == threading.get_ident()
