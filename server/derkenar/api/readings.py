from apiflask import APIBlueprint

blueprint = APIBlueprint("readings", __name__)
