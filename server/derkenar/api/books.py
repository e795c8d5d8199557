from apiflask import APIBlueprint

blueprint = APIBlueprint("books", __name__)
