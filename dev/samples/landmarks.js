import { readPoints, readRows } from './sketch/notation.js';

// Each line is `area | name position | name position ...`.
const SKETCHES = {
  district: `
London | Soho 51.5136,-0.1340 | Mayfair 51.5100,-0.1475 | Marylebone 51.5190,-0.1530 | Fitzrovia 51.5195,-0.1385
London | Bloomsbury 51.5220,-0.1250 | Covent Garden 51.5122,-0.1228 | Holborn 51.5185,-0.1140 | Clerkenwell 51.5245,-0.1055
London | City of London 51.5150,-0.0915 | Shoreditch 51.5265,-0.0785 | Whitechapel 51.5170,-0.0635 | Westminster 51.4985,-0.1310
London | St James's 51.5070,-0.1365 | Belgravia 51.4975,-0.1535 | Pimlico 51.4885,-0.1400 | Knightsbridge 51.5005,-0.1630
London | Chelsea 51.4870,-0.1690 | Kensington 51.5010,-0.1925 | Notting Hill 51.5115,-0.2015 | Bayswater 51.5130,-0.1860
London | St John's Wood 51.5335,-0.1735 | Camden Town 51.5390,-0.1426 | Islington 51.5385,-0.1028 | Hoxton 51.5325,-0.0830
London | South Bank 51.5060,-0.1130 | Southwark 51.5025,-0.0975 | Lambeth 51.4945,-0.1150 | Bermondsey 51.4975,-0.0680
London | Kennington 51.4850,-0.1095 | Walworth 51.4875,-0.0935 | Battersea 51.4725,-0.1580 | Clapham 51.4625,-0.1375
London | Brixton 51.4622,-0.1150 | Camberwell 51.4740,-0.0925 | Peckham 51.4735,-0.0690 | Greenwich 51.4805,-0.0095
London | Canary Wharf 51.5050,-0.0215 | Bethnal Green 51.5272,-0.0580 | Hackney 51.5455,-0.0552 | Stratford 51.5410,0.0020
London | Hampstead 51.5560,-0.1780 | Hammersmith 51.4925,-0.2240 | Fulham 51.4790,-0.2000 | Wapping 51.5055,-0.0600
Birmingham | Birmingham city centre 52.4800,-1.8990 | Jewellery Quarter 52.4875,-1.9115 | Digbeth 52.4752,-1.8865 | Edgbaston 52.4625,-1.9210
Bristol | Bristol city centre 51.4540,-2.5965 | Clifton 51.4600,-2.6170 | Redcliffe 51.4485,-2.5895 | Bedminster 51.4405,-2.6010
Bath | Bath city centre 51.3820,-2.3610 | Widcombe 51.3752,-2.3505 | Oldfield Park 51.3775,-2.3780
Bradford | Bradford city centre 53.7935,-1.7530 | Manningham 53.8075,-1.7670 | Saltaire 53.8365,-1.7910
Portsmouth | Portsmouth city centre 50.7995,-1.0905 | Southsea 50.7850,-1.0850 | Old Portsmouth 50.7905,-1.1030
Sheffield | Sheffield city centre 53.3805,-1.4700 | Kelham Island 53.3902,-1.4720 | Broomhill 53.3780,-1.4990
Newcastle upon Tyne | Newcastle city centre 54.9738,-1.6132 | Quayside 54.9698,-1.6025 | Jesmond 54.9900,-1.6050
Glasgow | Glasgow city centre 55.8615,-4.2560 | Merchant City 55.8588,-4.2460 | Finnieston 55.8640,-4.2830 | Gorbals 55.8490,-4.2520
Edinburgh | Edinburgh city centre 55.9520,-3.1965 | Old Town 55.9492,-3.1905 | Stockbridge 55.9585,-3.2090 | Marchmont 55.9370,-3.1945
Dundee | Dundee city centre 56.4612,-2.9705 | Hilltown 56.4695,-2.9735
Aberdeen | Aberdeen city centre 57.1460,-2.1010 | Rosemount 57.1520,-2.1150 | Torry 57.1360,-2.0860
Oxford | Oxford city centre 51.7528,-1.2582 | Jericho 51.7595,-1.2665
Durham | Durham city centre 54.7760,-1.5755 | Elvet 54.7745,-1.5690`,

  station: `
London | King's Cross 51.5316,-0.1236 | Euston 51.5282,-0.1337 | Paddington 51.5166,-0.1765 | Victoria 51.4950,-0.1442
London | Waterloo 51.5032,-0.1128 | London Bridge 51.5048,-0.0862 | Liverpool Street 51.5180,-0.0818 | Charing Cross 51.5080,-0.1247
London | Blackfriars 51.5118,-0.1033 | Farringdon 51.5203,-0.1050 | Vauxhall 51.4855,-0.1228 | Clapham Junction 51.4645,-0.1703
London | Heathrow Terminals 2 and 3 51.4713,-0.4535
Birmingham | Birmingham New Street 52.4777,-1.8990
Bristol | Bristol Temple Meads 51.4492,-2.5815
Bath | Bath Spa 51.3777,-2.3570
Bradford | Bradford Interchange 53.7912,-1.7497
Portsmouth | Portsmouth and Southsea 50.7982,-1.0905
Sheffield | Sheffield Station 53.3780,-1.4622
Newcastle upon Tyne | Newcastle Central 54.9686,-1.6170
Glasgow | Glasgow Central 55.8592,-4.2580 | Glasgow Queen Street 55.8622,-4.2512
Edinburgh | Edinburgh Waverley 55.9520,-3.1895 | Haymarket 55.9455,-3.2185
Dundee | Dundee Station 56.4568,-2.9705
Aberdeen | Aberdeen Station 57.1435,-2.0982
Oxford | Oxford Station 51.7535,-1.2700
Durham | Durham Station 54.7795,-1.5815
Manchester | Manchester Piccadilly 53.4774,-2.2309
Leeds | Leeds Station 53.7950,-1.5475
Liverpool | Liverpool Lime Street 53.4075,-2.9778
Reading | Reading Station 51.4585,-0.9718
Cardiff | Cardiff Central 51.4760,-3.1790`,

  airport: `
London | Heathrow Airport 51.4713,-0.4535 | London City Airport 51.5040,0.0495
Crawley | Gatwick Airport 51.1565,-0.1610
Essex | Stansted Airport 51.8890,0.2610
Luton | Luton Airport 51.8790,-0.3760
Solihull | Birmingham Airport 52.4525,-1.7335
Manchester | Manchester Airport 53.3650,-2.2725
Paisley | Glasgow Airport 55.8640,-4.4320
Edinburgh | Edinburgh Airport 55.9480,-3.3640`,

  landmark: `
London | Buckingham Palace 51.5014,-0.1412 | Trafalgar Square 51.5080,-0.1281 | Big Ben 51.5007,-0.1246 | London Eye 51.5033,-0.1190
London | Tower of London 51.5085,-0.0765 | British Museum 51.5190,-0.1265 | Piccadilly Circus 51.5100,-0.1345 | Hyde Park 51.5035,-0.1540
London | Leicester Square 51.5105,-0.1300 | St Paul's Cathedral 51.5138,-0.0985 | St Thomas' Hospital 51.4990,-0.1185
Birmingham | Bullring 52.4775,-1.8940
Bath | Roman Baths 51.3810,-2.3595
Glasgow | George Square 55.8612,-4.2502
Edinburgh | Edinburgh Castle 55.9486,-3.1985`,

  street: `
London | Oxford Street 51.5152,-0.1419 | Regent Street 51.5122,-0.1398 | Piccadilly 51.5078,-0.1408 | Strand 51.5103,-0.1212
London | Downing Street 51.5034,-0.1276 | Tottenham Court Road 51.5205,-0.1345
London | Whitehall 51.5045,-0.1265 | Baker Street 51.5190,-0.1563 | Fleet Street 51.5141,-0.1080 | Park Lane 51.5100,-0.1565
London | Euston Road 51.5275,-0.1308 | King's Road 51.4895,-0.1640 | Old Kent Road 51.4865,-0.0720 | Victoria Street 51.4978,-0.1350
Birmingham | Broad Street 52.4768,-1.9120
Bristol | Park Street 51.4545,-2.6025 | Victoria Street 51.4520,-2.5880
Newcastle upon Tyne | Grey Street 54.9722,-1.6118
Glasgow | Sauchiehall Street 55.8652,-4.2610
Edinburgh | Princes Street 55.9514,-3.2005
Aberdeen | Union Street 57.1445,-2.1060
Oxford | High Street 51.7525,-1.2520 | Cornmarket Street 51.7532,-1.2585
Durham | Saddler Street 54.7755,-1.5748`,

  postcode: `
London | SW1A 1AA 51.5014,-0.1412 | SW1A 2AA 51.5034,-0.1276 | W1A 1AA 51.5186,-0.1438 | WC2N 5DN 51.5088,-0.1283
London | EC4M 8AD 51.5138,-0.0985 | E1 6AN 51.5189,-0.0783 | SE1 9TG 51.5075,-0.0993 | NW1 8AF 51.5415,-0.1462
Manchester | M1 1AE 53.4835,-2.2315
Leeds | LS1 1UR 53.8020,-1.5485
Birmingham | B1 1BB 52.4802,-1.9030
Bristol | BS1 5TR 51.4527,-2.6022
Sheffield | S1 2HH 53.3803,-1.4697
Glasgow | G2 1DU 55.8610,-4.2485
Edinburgh | EH1 1YJ 55.9502,-3.1902`,
};

/** `[{ name, kind, area, lat, lng }]`, each within reach of a sample road. */
export const LANDMARKS = Object.entries(SKETCHES).flatMap(([kind, sketch]) =>
  readRows(sketch).flatMap(([area, ...places]) =>
    places.map(place => {
      const [, name, position] = place.match(/(.+) (\S+)/);
      const [[lng, lat]] = readPoints(position);
      return { name, kind, area, lat, lng };
    }),
  ),
);
