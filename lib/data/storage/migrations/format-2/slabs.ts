/** Format 1 numbered slabs by their place in the list, and every part was in the project's stone. */
export function migrateSlabs(project: Record<string, unknown>): Record<string, unknown> {
  const stone = { material: project.material, thicknessMm: project.thicknessMm };
  const slabs = project.slabPhotos as object[];
  return { ...project, slabPhotos: slabs.map((slab, index) => ({ ...slab, number: index + 1, stone })) };
}
