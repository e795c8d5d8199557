"""Client of the Janus VideoRoom plugin, over its private WebSocket API."""
