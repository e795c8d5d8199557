from apiflask import APIBlueprint

blueprint = APIBlueprint("blocks", __name__)
