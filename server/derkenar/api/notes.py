from apiflask import APIBlueprint

blueprint = APIBlueprint("notes", __name__)
