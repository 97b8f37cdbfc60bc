from dataclasses import dataclass

from leklek.core.school import Grade, Subject


@dataclass(frozen=True)
class Section:
    topic_code: str
    question_count: int
    # A page's mistakes fall on its sections in proportion to this.
    mistake_weight: int = 1


@dataclass(frozen=True)
class Course:
    """One child's homework in one subject."""

    grade: Grade
    subject: Subject
    page_title: str
    sections: tuple[Section, ...]
    # The mistakes on each scan of each week, oldest week first. Equal counts share one rendered page.
    weekly_mistake_counts: tuple[tuple[int, ...], ...]
