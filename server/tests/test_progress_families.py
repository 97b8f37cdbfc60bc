from dev.seed.family import create_family
from dev.seed.progress_families import FAMILIES
from leklek.children.service import list_children
from leklek.core.locale import Locale
from leklek.core.school import Subject
from leklek.reports.service import create_report


def test_every_child_of_the_pro_family_has_a_full_and_improving_report(context, session):
    [family] = [family for family in FAMILIES if family.name == "pro"]

    account = create_family(context, session, family, family.email, Locale.EN)

    growths = [create_report(session, child.id).growth for child in list_children(session, account)]
    assert [growth.weeks[-1].overall > growth.weeks[0].overall for growth in growths] == [True] * 3
    assert [{mastery.topic.subject for mastery in growth.topics} for growth in growths] == [set(Subject)] * 3
