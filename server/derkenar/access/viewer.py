"""Bound parameters that let a statement be built once and executed for any user."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import BindParameter, DateTime, SQLColumnExpression, Uuid, bindparam

from derkenar.utils.clock import get_current_time

IdColumn = SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]
IdValue = IdColumn | UUID

VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid())
CURRENT_TIME: BindParameter[datetime] = bindparam(
    "current_time", callable_=get_current_time, type_=DateTime(timezone=True)
)
