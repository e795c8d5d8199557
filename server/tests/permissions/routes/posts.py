from tests.factories.media import encode_image
from tests.permissions.expectations import (
    HIDDEN_OUTSIDE_CLUB,
    MEMBERS,
    NOT_BLOCKED,
    NOT_SUSPENDED,
    OWNER_ONLY,
    PUBLIC,
    SIGNED_IN,
    SOCIAL_WRITE,
    Route,
)

POST_VISIBLE = HIDDEN_OUTSIDE_CLUB | NOT_BLOCKED
OWN_POST = {"postId": "{own_post.id}"}
OWN_COMMENT = {"commentId": "{own_comment.id}"}
TEXT = {"text": "A new text"}
SIGNATURE = {"expires": "{photo[expires]}", "signature": "{photo[signature]}"}

ROUTES = [
    Route("GET /feed", SIGNED_IN),
    Route("GET /discover", SIGNED_IN),
    Route("GET /users/{userId}/posts", NOT_BLOCKED),
    Route("GET /clubs/{clubId}/posts", MEMBERS),
    Route("GET /books/{bookId}/reviews", SIGNED_IN),
    Route("POST /posts", MEMBERS | SOCIAL_WRITE, TEXT | {"clubId": "{club.id}"}),
    Route("GET /posts/{postId}", POST_VISIBLE),
    Route("PATCH /posts/{postId}", OWNER_ONLY | POST_VISIBLE | SOCIAL_WRITE, TEXT),
    Route("PATCH /posts/{postId}", SOCIAL_WRITE, TEXT, path=OWN_POST),
    Route("DELETE /posts/{postId}", OWNER_ONLY | POST_VISIBLE),
    Route("DELETE /posts/{postId}", SIGNED_IN, path=OWN_POST),
    Route("PUT /posts/{postId}/like", POST_VISIBLE | SOCIAL_WRITE),
    Route("DELETE /posts/{postId}/like", POST_VISIBLE),
    Route("GET /posts/{postId}/comments", POST_VISIBLE),
    Route("POST /posts/{postId}/comments", POST_VISIBLE | SOCIAL_WRITE, TEXT),
    Route("PATCH /comments/{commentId}", OWNER_ONLY | POST_VISIBLE | SOCIAL_WRITE, TEXT),
    Route("PATCH /comments/{commentId}", SOCIAL_WRITE, TEXT, path=OWN_COMMENT),
    Route("DELETE /comments/{commentId}", OWNER_ONLY | POST_VISIBLE),
    Route("DELETE /comments/{commentId}", SIGNED_IN, path=OWN_COMMENT),
    Route("POST /media", NOT_SUSPENDED, build_file=encode_image),
    Route("GET /media/{key}", PUBLIC, query=SIGNATURE),
]
