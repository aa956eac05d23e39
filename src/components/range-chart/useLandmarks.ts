import { useEffect, useState } from "react";
import { loadLandmarks, type Landmark } from "../../airports/landmarks";

/** No chart reaches farther north or south of its airport. */
const MAX_LAT_DELTA_DEGREES = 10;

/** Empty in the first render, so that loading the table does not delay the screen's content. */
export function useLandmarks(airportLat: number): Landmark[] {
  const [landmarks, setLandmarks] = useState<Landmark[]>([]);

  useEffect(() => {
    const timer = setTimeout(() =>
      setLandmarks(
        loadLandmarks().filter(
          ([, lat]) => Math.abs(lat - airportLat) <= MAX_LAT_DELTA_DEGREES,
        ),
      ),
    );
    return () => clearTimeout(timer);
  }, [airportLat]);

  return landmarks;
}
