from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Any
from uuid import UUID, uuid4

from sqlalchemy import Column, DateTime, Enum, MetaData, Text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import DeclarativeBase, mapped_column, registry

from derkenar.utils.clock import get_current_time

PrimaryKey = Annotated[UUID, mapped_column(primary_key=True, default=uuid4)]
CreationTime = Annotated[datetime, mapped_column(default=get_current_time)]

NAMING_CONVENTION = {
    "pk": "pk_%(table_name)s",
    "fk": "fk_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
}


def list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    """Models declare no relationships: queries select what they need, so nothing loads lazily."""

    registry = registry(
        metadata=MetaData(naming_convention=NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            list[str]: ARRAY(Text),
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=list_enum_values),
        },
    )


class ContentState(StrEnum):
    VISIBLE = auto()
    REMOVED = auto()


def list_referencing_columns(model: type[Base]) -> list[Column[Any]]:
    """Return every column of the schema that has a foreign key to `model`."""
    return [
        foreign_key.parent
        for table in Base.metadata.tables.values()
        for foreign_key in table.foreign_keys
        if foreign_key.column.table is model.__table__
    ]
