from apiflask import APIBlueprint

blueprint = APIBlueprint("feed", __name__)
