from apiflask import APIBlueprint

blueprint = APIBlueprint("video", __name__)
