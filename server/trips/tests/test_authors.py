from tests import factories


def test_list_has_the_owner_and_then_current_coauthors(
    trip, coauthor, removed_coauthor, owner_client
):
    authors = owner_client.get(f"/trips/{trip.id}/authors").json()

    assert [author["name"] for author in authors] == ["Lena", "Jonas"]


def test_removed_coauthor_loses_access(trip, coauthor, owner_client, coauthor_client):
    owner_client.delete(f"/trips/{trip.id}/authors/{coauthor.id}")

    assert coauthor_client.get(f"/trips/{trip.id}/sync").status_code == 404


def test_removed_coauthor_keeps_their_steps_and_name(trip, coauthor, owner_client):
    factories.create_step(trip, coauthor)

    owner_client.delete(f"/trips/{trip.id}/authors/{coauthor.id}")

    page = owner_client.get(f"/trips/{trip.id}/sync").json()
    assert page["steps"][0]["authorId"] == str(coauthor.id)
    assert page["trip"]["authors"][1] == {
        "id": str(coauthor.id),
        "name": "Jonas",
        "isActive": False,
    }


def test_owner_cannot_be_removed(trip, owner, owner_client):
    assert owner_client.delete(f"/trips/{trip.id}/authors/{owner.id}").status_code == 403
