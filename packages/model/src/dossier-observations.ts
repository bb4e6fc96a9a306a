/** One daily value in the form of NCEI's Climate Data Online. */
export interface ObservationRecord {
  /** The local date, as 2013-05-20T00:00:00. */
  date: string;
  /** TMAX and TMIN are in tenths of a degree Celsius, and PRCP in tenths of a millimetre. */
  datatype: string;
  /** Such as GHCND:USW00013967. */
  station: string;
  /** The measurement flags, which the compilation that we draw on does not keep. */
  attributes: string;
  value: number;
}

/** The bundled file of one event. */
export interface ObservationFile {
  stationName: string;
  /** From the station to the event's path or landfall. */
  distanceM: number;
  results: ObservationRecord[];
}
