import { useEffect, useState } from 'react';
import { SAMPLE_DRIVES } from '../../samples/drives.js';
import Icon from './Icon';
import { readGpx } from './readGpx';
import Segments from './Segments';
import { playDrive } from './shortcuts';
import { usePhoneState, useStudio } from './studioHooks';

const PACES = [1, 4, 16].map(times => [times, `${times}×`]);

function Journey() {
  const { phone } = useStudio();
  const journey = usePhoneState('journey');
  return (
    journey && (
      <div className="setting">
        <span>{journey.name}</span>
        <progress
          aria-label={journey.name}
          value={journey.doneS}
          max={journey.lengthS}
        />
        <button onClick={phone.car.park}>Pull over</button>
      </div>
    )
  );
}

export default function DriveControls() {
  const studio = useStudio();
  const [pace, setPace] = useState(4);
  const [problem, setProblem] = useState(null);
  useEffect(() => {
    studio.phone.car.setPace(pace);
  }, [studio, pace]);

  async function play(drive) {
    setProblem(null);
    try {
      await playDrive(studio, { ...drive, track: await drive.track });
    } catch (error) {
      setProblem(error.message);
    }
  }

  function playFile({ target }) {
    const [file] = target.files;
    if (file) play({ name: file.name, track: readGpx(file) });
    target.value = '';
  }

  return (
    <section>
      <h2>Play a drive</h2>
      <div className="drives">
        {SAMPLE_DRIVES.map(drive => (
          <button key={drive.name} onClick={() => play(drive)}>
            <Icon name="play-circle" size={26} />
            <span>
              <b>{drive.name}</b>
              {drive.about}
            </span>
          </button>
        ))}
      </div>
      <Journey />
      <Segments label="Speed" options={PACES} value={pace} onChange={setPace} />
      <label className="setting">
        <span>GPX file</span>
        <input type="file" accept=".gpx" onChange={playFile} />
      </label>
      {problem && <p className="problem">{problem}</p>}
    </section>
  );
}
