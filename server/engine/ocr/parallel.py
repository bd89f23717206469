import math
import os
from collections.abc import Callable, Iterable, Sequence
from concurrent.futures import ThreadPoolExecutor
from itertools import chain
from typing import TypeVar

Item = TypeVar("Item")
Result = TypeVar("Result")

THREAD_COUNT = min(os.cpu_count() or 1, 4)


def map_in_parallel(function: Callable[[Item], Result], items: Iterable[Item]) -> list[Result]:
    with ThreadPoolExecutor(THREAD_COUNT) as executor:
        return list(executor.map(function, items))


def map_batches_in_parallel(function: Callable[[Sequence[Item]], list[Result]], items: Sequence[Item]) -> list[Result]:
    """Give each thread one batch of `items`, which must not be empty, and concatenate the results."""
    batch_size = math.ceil(len(items) / THREAD_COUNT)
    batches = [items[start : start + batch_size] for start in range(0, len(items), batch_size)]
    return list(chain.from_iterable(map_in_parallel(function, batches)))
