from apiflask import APIBlueprint

blueprint = APIBlueprint("notifications", __name__)
