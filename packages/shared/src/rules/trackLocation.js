/** Returns a language-neutral location that a calendar or map app can search for. */
export const formatTrackLocation = ({ name, town, country }) => `${name}, ${town}, ${country}`;
