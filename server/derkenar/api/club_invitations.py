from apiflask import APIBlueprint

blueprint = APIBlueprint("club_invitations", __name__)
