from apiflask import APIBlueprint

blueprint = APIBlueprint("clubs", __name__)
