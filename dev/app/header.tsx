import type { NativeStackHeaderItem, NativeStackHeaderProps } from 'expo-router';
import { useEffect, useRef } from 'react';
import type { NativeSyntheticEvent, TextInputFocusEventData } from 'react-native';

import { Button } from '../../src/companion/components/button';
import { Icon, type IconName, SYMBOLS } from '../../src/companion/components/icon';
import { useLocalization } from '../../src/companion/i18n/use-localization';

/** Sets --scroll-top on the header, which collapses its large title as the screen scrolls. */
function useScrollTracking() {
  const headerRef = useRef<HTMLElement>(null);
  useEffect(() => {
    function trackScroll({ target }: Event) {
      const scrollView = target as HTMLElement;
      if (scrollView.dataset?.testid !== 'scroll-view' || !headerRef.current?.offsetParent) return;
      headerRef.current.style.setProperty('--scroll-top', String(scrollView.scrollTop));
    }
    document.addEventListener('scroll', trackScroll, true);
    return () => document.removeEventListener('scroll', trackScroll, true);
  }, []);
  return headerRef;
}

function BarItem({ item }: { item: NativeStackHeaderItem }) {
  if (item.type === 'custom') return <div className="custom">{item.element}</div>;
  if (item.type !== 'button') return null;
  const symbol = item.icon?.type === 'sfSymbol' && item.icon.name;
  const icon = (Object.keys(SYMBOLS) as IconName[]).find((name) => SYMBOLS[name].ios === symbol);
  return (
    <Button
      variant="plain"
      icon={icon}
      isIconOnly={icon !== undefined}
      label={item.label}
      onPress={item.onPress}
    />
  );
}

const renderBarItems = (items: NativeStackHeaderItem[] = []) =>
  items.map((item, index) => <BarItem key={index} item={item} />);

/** A stand-in for the iOS navigation bar, drawn from the same screen options. */
export function Header({ options, navigation, back }: NativeStackHeaderProps) {
  const { labels } = useLocalization();
  const headerRef = useScrollTracking();
  const { title, headerLargeTitleEnabled: isLarge, headerSearchBarOptions: search } = options;
  const isSheet = options.presentation === 'modal';
  const hasBackButton = back && !isSheet && !isLarge;
  const changeQuery = (text: string) =>
    search?.onChangeText?.({
      nativeEvent: { text },
    } as NativeSyntheticEvent<TextInputFocusEventData>);

  return (
    <header
      ref={headerRef}
      className="header"
      data-large={isLarge}
      data-sheet={isSheet}
      data-transparent={options.headerTransparent}
    >
      <div className="bar">
        <div className="item">
          {renderBarItems(options.unstable_headerLeftItems?.({}))}
          {hasBackButton && (
            <Button
              variant="plain"
              icon="back"
              isIconOnly
              label={labels.back}
              onPress={navigation.goBack}
            />
          )}
        </div>
        {title && <h1>{title}</h1>}
        <div className="item trailing">
          {renderBarItems(options.unstable_headerRightItems?.({}))}
        </div>
      </div>
      {isLarge && (
        <div className="extension">
          <div className="large-title" aria-hidden>
            {title}
          </div>
          {search && (
            <label className="search">
              <Icon name="search" color="secondaryText" />
              <input
                type="search"
                aria-label={search.placeholder}
                placeholder={search.placeholder}
                onChange={({ target }) => changeQuery(target.value)}
              />
            </label>
          )}
        </div>
      )}
    </header>
  );
}
