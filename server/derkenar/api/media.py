from apiflask import APIBlueprint

blueprint = APIBlueprint("media", __name__)
