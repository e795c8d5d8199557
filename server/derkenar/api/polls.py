from apiflask import APIBlueprint

blueprint = APIBlueprint("polls", __name__)
