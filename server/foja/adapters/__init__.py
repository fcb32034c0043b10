from dataclasses import dataclass

from foja.adapters.clock import Clock


@dataclass(frozen=True, kw_only=True)
class Adapters:
    """The external effects that an entry point passes to the application."""

    clock: Clock
