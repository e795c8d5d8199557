from apiflask import APIBlueprint

blueprint = APIBlueprint("shelf_imports", __name__)
