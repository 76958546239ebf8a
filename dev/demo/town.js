/** The centre of Port Alder, an invented town. */
export const TOWN_CENTER = { lat: 44.0462, lng: -123.0921 };

const METERS_PER_DEGREE = { lat: 111_195, lng: 79_925 };

export function getTownPosition(metersEast, metersNorth) {
  return {
    lat: Number((TOWN_CENTER.lat + metersNorth / METERS_PER_DEGREE.lat).toFixed(6)),
    lng: Number((TOWN_CENTER.lng + metersEast / METERS_PER_DEGREE.lng).toFixed(6)),
  };
}
