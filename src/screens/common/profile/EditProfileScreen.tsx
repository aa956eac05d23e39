export function EditProfileScreen(): null {
  return null;
}
