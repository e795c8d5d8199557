from apiflask import APIBlueprint

blueprint = APIBlueprint("pages", __name__)
