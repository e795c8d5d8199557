.tile-grid {
  display: grid;
  flex: 1;
  grid-auto-rows: minmax(96px, 1fr);
  grid-template-columns: minmax(0, 1fr);
  gap: 8px;
  padding: 8px;
}

.two-columns {
  grid-template-columns: repeat(2, minmax(0, 1fr));
}

.two-columns .tile:last-child:nth-child(odd) {
  grid-column: span 2;
  justify-self: center;
  width: calc(50% - 4px);
}

.tile {
  position: relative;
  display: grid;
  place-items: center;
  overflow: hidden;
  border-radius: 16px;
  background: var(--surfaceRaised);
}

.tile video {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.mirrored {
  transform: scaleX(-1);
}

.tile::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 2px solid transparent;
  border-radius: inherit;
  transition: border-color 200ms;
}

.talking::after {
  border-color: var(--accent);
}

.avatar {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 2.4em;
  height: 2.4em;
  overflow: hidden;
  border-radius: 50%;
  color: var(--onFill);
  font-size: 17px;
}

.avatar img {
  position: absolute;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.tile .avatar {
  font-size: clamp(24px, 5.5vh, 44px);
}

.two-columns .avatar {
  font-size: clamp(17px, 3.3vh, 28px);
}

/* In a short tile the name would cover a centered avatar. */
@media (max-height: 660px) {
  .two-columns .avatar {
    margin-bottom: 24px;
  }
}

.name-pill {
  position: absolute;
  bottom: 8px;
  left: 8px;
  display: flex;
  align-items: center;
  gap: 4px;
  max-width: calc(100% - 16px);
  padding: 3px 10px 3px 8px;
  border-radius: 999px;
  background: var(--backdrop);
  font-size: 0.75rem;
  font-weight: 600;
}

.tile-status svg {
  width: 13px;
  height: 13px;
}

.talking .tile-status {
  color: var(--accent);
}

.hand {
  padding: 6px;
  border-radius: 50%;
  background: var(--warning);
  color: var(--background);
}

.hand svg {
  width: 16px;
  height: 16px;
}

.tile .hand {
  position: absolute;
  top: 8px;
  right: 8px;
}

.icon-button .hand {
  position: absolute;
  top: -5px;
  right: -5px;
  padding: 3px;
}

.icon-button .hand svg {
  width: 12px;
  height: 12px;
}
