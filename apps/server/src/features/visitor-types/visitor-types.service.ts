import type { VisitorType } from '@visitor-sign/core/visitor-types';
import type { Context } from '../../context.ts';
import { notFound } from '../../http/errors.ts';
import { requireBuilding, type StaffCaller } from '../access/index.ts';
import {
  buildings,
  type ConfigEditor,
  editConfiguration,
  expressButtons,
  visitorTypes,
} from '../configuration/index.ts';

const buttonsOf = ({ config }: ConfigEditor, types: VisitorType[]) =>
  config.all(expressButtons).filter((button) => types.some((type) => type.id === button.visitorTypeId));

export async function archiveVisitorTypes(editor: ConfigEditor, types: VisitorType[]): Promise<void> {
  await editor.archive(expressButtons, buttonsOf(editor, types));
  await editor.archive(visitorTypes, types);
}

/** The copy shares the original's fields and agreements, and gets express buttons of its own. */
export function copyVisitorType(ctx: Context, caller: StaffCaller, id: string, buildingId: string) {
  return editConfiguration(ctx, caller.accountId, async (editor) => {
    const original = editor.config.active(visitorTypes, id);
    if (!original) throw notFound('visitor type');
    requireBuilding(caller, original.buildingId);
    requireBuilding(caller, editor.config.referenced(buildings, buildingId, 'buildingId').id);
    const order = editor.config.forms(buildingId).at(-1)?.type.order ?? 0;
    const copy = await editor.save(
      visitorTypes,
      visitorTypes.input.parse({ ...original, buildingId, order }),
    );
    for (const button of buttonsOf(editor, [original]))
      await editor.save(expressButtons, expressButtons.input.parse({ ...button, visitorTypeId: copy.id }));
    return copy;
  });
}
