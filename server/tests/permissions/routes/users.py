from tests.permissions.expectations import NOT_BLOCKED, SIGNED_IN, SOCIAL_WRITE, Route

ROUTES = [
    Route("GET /users", SIGNED_IN, query={"q": "user"}),
    Route("GET /user-suggestions", SIGNED_IN),
    Route("GET /user-lookup", NOT_BLOCKED, query={"handle": "{owner.handle}"}),
    Route("GET /users/{userId}", NOT_BLOCKED),
    Route("GET /users/{userId}/followers", NOT_BLOCKED),
    Route("GET /users/{userId}/following", NOT_BLOCKED),
    Route("PUT /users/{userId}/follow", NOT_BLOCKED | SOCIAL_WRITE),
    Route("DELETE /users/{userId}/follow", SIGNED_IN),
]
