// A smaller padding is only a margin for pins, with no control over the map.
const LEAST_COVERED_DP = 48;

export default function MapCredit({ inks, bottom }) {
  return (
    <small
      className="sample-map-credit"
      style={{
        bottom: bottom < LEAST_COVERED_DP ? 0 : bottom,
        color: inks.streetName,
        background: inks.halo,
      }}
    >
      Sample map
    </small>
  );
}
