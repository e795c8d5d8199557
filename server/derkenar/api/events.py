from apiflask import APIBlueprint

blueprint = APIBlueprint("events", __name__)
