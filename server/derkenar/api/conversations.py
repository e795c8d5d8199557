from apiflask import APIBlueprint

blueprint = APIBlueprint("conversations", __name__)
