from apiflask import APIBlueprint

blueprint = APIBlueprint("comments", __name__)
