from leklek.core.locale import Locale
from lesson_renderer.drawing.actor import Actor
from lesson_renderer.drawing.canvas import Canvas, draw_still
from lesson_renderer.drawing.shapes import Box
from lesson_renderer.drawing.transition import Transition
from lesson_renderer.script import SCRIPT_DIRECTORY, load_script
from lesson_renderer.storyboard import Storyboard

BOX = Box(40, 40, "#FFC857")


def sample_halfway(start_actors, end_actors):
    transition = Transition(start_actors, end_actors)
    return transition.sample_actors(transition.duration_seconds / 2)


def test_an_actor_that_keeps_its_key_moves():
    [actor] = sample_halfway([Actor("box", BOX, 100, 100)], [Actor("box", BOX, 300, 100)])

    assert actor.x == 200


def test_a_spare_member_of_a_pool_moves_to_the_new_position():
    start, end = Actor("left", BOX, 100, 100, pool="ones"), Actor("right", BOX, 300, 100, pool="ones")

    [actor] = sample_halfway([start], [end])

    assert actor.x == 200


def test_an_unchanged_keyframe_takes_no_time():
    actors = [Actor("box", BOX, 100, 100)]

    assert Transition(actors, actors).duration_seconds == 0


def test_repainting_changed_regions_matches_painting_the_whole_frame():
    storyboard = Storyboard(load_script(SCRIPT_DIRECTORY / "equations.yaml", Locale.EN))
    canvas = Canvas(storyboard.background)

    for shot in storyboard.shots:
        actors = shot.transition.sample_actors(shot.transition.duration_seconds / 2)
        canvas.draw_actors(actors)

        assert canvas.image == draw_still(storyboard.background, actors)
