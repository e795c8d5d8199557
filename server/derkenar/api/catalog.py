from apiflask import APIBlueprint

blueprint = APIBlueprint("catalog", __name__)
