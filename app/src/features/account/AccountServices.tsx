/** Mounted once at the root, inside the navigation container. */
export function AccountServices() {
  return null;
}
