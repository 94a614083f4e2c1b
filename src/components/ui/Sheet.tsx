import { usePortal } from '@gorhom/portal';
import { useEffect, useId, useLayoutEffect, useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { SheetPanel, type SheetProps } from '@/components/ui/SheetPanel';
import { ThemeProvider, useTheme } from '@/theme/ThemeProvider';
import { durations } from '@/theme/tokens';

/**
 * A modal bottom sheet. Its children mount on every opening and render in OverlayProvider, so a
 * context that a screen provides does not reach them: pass a form's `control` as a prop.
 */
export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen } = props;
  // The last open props stay rendered during the closing animation, so a caller may clear its data.
  const [openProps, setOpenProps] = useState<SheetProps | null>(null);
  const [transition, setTransition] = useState({ isOpen, openCount: 0 });
  if (isOpen && openProps !== props) setOpenProps(props);
  if (isOpen !== transition.isOpen) {
    setTransition({ isOpen, openCount: transition.openCount + (isOpen ? 1 : 0) });
  }

  // The keyboard would cover an opening sheet, and has no input left after a closing one.
  useEffect(() => {
    if (!isOpen) return;
    Keyboard.dismiss();
    return (): void => Keyboard.dismiss();
  }, [isOpen]);

  useEffect(() => {
    if (isOpen || !openProps) return;
    const timeout = setTimeout(() => setOpenProps(null), durations.sheet);
    return (): void => clearTimeout(timeout);
  }, [isOpen, openProps]);

  if (!openProps) return null;
  return <SheetPortal key={transition.openCount} {...openProps} isOpen={isOpen} />;
}

function SheetPortal(props: SheetProps): null {
  const portalName = useId();
  const { scheme } = useTheme();
  const { addPortal, removePortal } = usePortal();

  // The library's Portal component updates in a passive effect, late enough for a controlled input
  // to lose keystrokes. A layout effect updates before the next event.
  useLayoutEffect(() => {
    addPortal(
      portalName,
      <ThemeProvider key={portalName} scheme={scheme}>
        <SheetPanel {...props} />
      </ThemeProvider>,
    );
  }, [addPortal, portalName, props, scheme]);
  useLayoutEffect(() => (): void => removePortal(portalName), [removePortal, portalName]);
  return null;
}
