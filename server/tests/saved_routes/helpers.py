"""Route bodies and requests that the saved-route tests share."""

COORDINATES = [[15.439504, 47.070714], [15.441, 47.0721], [15.443218, 47.069932]]


def build_route(**overrides):
    return {
        "name": "Heart 5.2 km",
        "motifId": "heart",
        "customPoints": None,
        "coordinates": COORDINATES,
        "distanceKm": 5.2,
        "targetKm": 5,
        "mode": "roads_trails",
        "uprightBearing": 35.5,
    } | overrides


def build_coordinates(count):
    return [
        [round(15.4 + index * 1.3e-5, 6), round(47 + index * 7e-6, 6)] for index in range(count)
    ]


def create_account_client(app, tokens):
    client = app.test_client()
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {tokens['accessToken']}"
    return client


def save_route(client, **overrides):
    return client.post("/routes", json=build_route(**overrides))


def save_routes(client, count):
    return [save_route(client).json for _ in range(count)]
