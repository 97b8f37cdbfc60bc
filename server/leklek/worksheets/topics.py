"""Which topics a child should practise next."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from leklek.core.school import Grade, Subject
from leklek.curriculum.catalog import Topic, get_general_topic, list_core_topics, list_topics
from leklek.mastery.models import TopicMastery
from leklek.mastery.service import is_weak
from leklek.worksheets.sources.built_in import has_built_in_questions


class TopicReason(StrEnum):
    WEAK = "weak"
    MOST_ATTEMPTED = "most_attempted"
    CORE = "core"


@dataclass(frozen=True)
class RankedTopic:
    topic: Topic
    reason: TopicReason


def rank_topics(masteries: Sequence[TopicMastery], grade: Grade, has_model: bool) -> list[RankedTopic]:
    """Return the topics of all subjects for which questions can be set, the most useful first.

    `masteries` is sorted weakest first. An attempted topic is included whatever grade it belongs to.
    """
    codes_by_reason = {
        TopicReason.WEAK: [mastery.topic_code for mastery in masteries if is_weak(mastery)],
        TopicReason.MOST_ATTEMPTED: [
            mastery.topic_code for mastery in sorted(masteries, key=lambda mastery: -mastery.attempts)
        ],
        TopicReason.CORE: [topic.code for subject in Subject for topic in list_core_topics(subject, grade)],
    }
    unranked_topics = {
        topic.code: topic
        for subject in Subject
        for topic in list_topics(subject)
        if topic != get_general_topic(subject) and (has_model or has_built_in_questions(topic))
    }
    return [
        RankedTopic(unranked_topics.pop(code), reason)
        for reason, codes in codes_by_reason.items()
        for code in codes
        if code in unranked_topics
    ]
