from apiflask import APIBlueprint

blueprint = APIBlueprint("shelf", __name__)
