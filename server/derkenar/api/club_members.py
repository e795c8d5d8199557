from apiflask import APIBlueprint

blueprint = APIBlueprint("club_members", __name__)
