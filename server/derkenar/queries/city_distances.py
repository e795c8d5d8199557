import math
from functools import cache

from derkenar.models.city import City

# The latitude and longitude of each provincial capital.
COORDINATES = {
    City.ADANA: (37.0, 35.3),
    City.ADIYAMAN: (37.8, 38.3),
    City.AFYONKARAHISAR: (38.8, 30.5),
    City.AGRI: (39.7, 43.1),
    City.AMASYA: (40.7, 35.8),
    City.ANKARA: (39.9, 32.9),
    City.ANTALYA: (36.9, 30.7),
    City.ARTVIN: (41.2, 41.8),
    City.AYDIN: (37.8, 27.8),
    City.BALIKESIR: (39.6, 27.9),
    City.BILECIK: (40.1, 30.0),
    City.BINGOL: (38.9, 40.5),
    City.BITLIS: (38.4, 42.1),
    City.BOLU: (40.7, 31.6),
    City.BURDUR: (37.7, 30.3),
    City.BURSA: (40.2, 29.1),
    City.CANAKKALE: (40.1, 26.4),
    City.CANKIRI: (40.6, 33.6),
    City.CORUM: (40.5, 35.0),
    City.DENIZLI: (37.8, 29.1),
    City.DIYARBAKIR: (37.9, 40.2),
    City.EDIRNE: (41.7, 26.6),
    City.ELAZIG: (38.7, 39.2),
    City.ERZINCAN: (39.7, 39.5),
    City.ERZURUM: (39.9, 41.3),
    City.ESKISEHIR: (39.8, 30.5),
    City.GAZIANTEP: (37.1, 37.4),
    City.GIRESUN: (40.9, 38.4),
    City.GUMUSHANE: (40.5, 39.5),
    City.HAKKARI: (37.6, 43.7),
    City.HATAY: (36.2, 36.2),
    City.ISPARTA: (37.8, 30.6),
    City.MERSIN: (36.8, 34.6),
    City.ISTANBUL: (41.0, 29.0),
    City.IZMIR: (38.4, 27.1),
    City.KARS: (40.6, 43.1),
    City.KASTAMONU: (41.4, 33.8),
    City.KAYSERI: (38.7, 35.5),
    City.KIRKLARELI: (41.7, 27.2),
    City.KIRSEHIR: (39.1, 34.2),
    City.KOCAELI: (40.8, 29.9),
    City.KONYA: (37.9, 32.5),
    City.KUTAHYA: (39.4, 30.0),
    City.MALATYA: (38.3, 38.3),
    City.MANISA: (38.6, 27.4),
    City.KAHRAMANMARAS: (37.6, 36.9),
    City.MARDIN: (37.3, 40.7),
    City.MUGLA: (37.2, 28.4),
    City.MUS: (38.7, 41.5),
    City.NEVSEHIR: (38.6, 34.7),
    City.NIGDE: (38.0, 34.7),
    City.ORDU: (41.0, 37.9),
    City.RIZE: (41.0, 40.5),
    City.SAKARYA: (40.8, 30.4),
    City.SAMSUN: (41.3, 36.3),
    City.SIIRT: (37.9, 41.9),
    City.SINOP: (42.0, 35.2),
    City.SIVAS: (39.8, 37.0),
    City.TEKIRDAG: (41.0, 27.5),
    City.TOKAT: (40.3, 36.6),
    City.TRABZON: (41.0, 39.7),
    City.TUNCELI: (39.1, 39.5),
    City.SANLIURFA: (37.2, 38.8),
    City.USAK: (38.7, 29.4),
    City.VAN: (38.5, 43.4),
    City.YOZGAT: (39.8, 34.8),
    City.ZONGULDAK: (41.5, 31.8),
    City.AKSARAY: (38.4, 34.0),
    City.BAYBURT: (40.3, 40.2),
    City.KARAMAN: (37.2, 33.2),
    City.KIRIKKALE: (39.8, 33.5),
    City.BATMAN: (37.9, 41.1),
    City.SIRNAK: (37.5, 42.5),
    City.BARTIN: (41.6, 32.3),
    City.ARDAHAN: (41.1, 42.7),
    City.IGDIR: (39.9, 44.0),
    City.YALOVA: (40.7, 29.3),
    City.KARABUK: (41.2, 32.6),
    City.KILIS: (36.7, 37.1),
    City.OSMANIYE: (37.1, 36.3),
    City.DUZCE: (40.8, 31.2),
}


@cache
def sort_cities_by_distance(origin: City) -> tuple[City, ...]:
    return tuple(sorted(City, key=lambda city: estimate_distance(origin, city)))


def estimate_distance(origin: City, destination: City) -> float:
    """Return the equirectangular distance, in degrees of latitude."""
    origin_latitude, origin_longitude = COORDINATES[origin]
    latitude, longitude = COORDINATES[destination]
    longitude_scale = math.cos(math.radians(origin_latitude))
    return math.hypot(latitude - origin_latitude, (longitude - origin_longitude) * longitude_scale)
