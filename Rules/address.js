export function addressLines({ name, line1, line2, city, region, postalCode, country }) {
  return [name, line1, line2, `${city}, ${region} ${postalCode}`, country].filter(Boolean);
}
