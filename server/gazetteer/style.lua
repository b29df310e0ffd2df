-- osm2pgsql flex style. Selects and classifies OpenStreetMap objects; buildTables.ts derives the
-- tables that the server reads. Geometries are in EPSG:3857.

local function define_table(name, columns)
  table.insert(columns, { column = 'geom', type = 'geometry', not_null = true })
  return osm2pgsql.define_table({
    name = 'osm_' .. name,
    schema = 'gazetteer_staging',
    cluster = 'no',
    ids = { type = 'any', id_column = 'osm_id', type_column = 'osm_type' },
    columns = columns,
  })
end

local function define_text(name)
  return { column = name, type = 'text' }
end

local venues = define_table('venues', {
  define_text('name'), define_text('street'), define_text('class'),
})
local homes = define_table('homes', {})
local addresses = define_table('addresses', { define_text('street') })
local streets = define_table('streets', { define_text('name') })
local boundaries = define_table('boundaries', {
  define_text('name'), { column = 'admin_level', type = 'int2' },
})
local settlements = define_table('settlements', { define_text('name'), define_text('place') })

local function create_set(words)
  local set = {}
  for word in words:gmatch('%S+') do
    set[word] = true
  end
  return set
end

-- A 'primary' venue is one that people commonly visit and stay at. A 'secondary' venue is a
-- less likely answer. `default` classifies the values in none of the sets.
-- Keys are tried in this order.
local VENUE_KEYS = {
  {
    key = 'amenity',
    primary = create_set([[
      restaurant cafe bar pub fast_food food_court ice_cream biergarten nightclub casino
      theatre cinema arts_centre library community_centre conference_centre events_venue
      exhibition_centre music_venue concert_hall planetarium place_of_worship monastery
      school kindergarten childcare college university hospital clinic doctors dentist
      pharmacy veterinary bank post_office townhall courthouse police marketplace fuel
      bus_station ferry_terminal public_bath spa coworking_space
    ]]),
    excluded = create_set([[
      parking parking_entrance parking_space bicycle_parking motorcycle_parking bicycle_rental
      bicycle_repair_station car_sharing charging_station taxi atm bench shelter toilets telephone
      post_box letter_box parcel_locker vending_machine waste_basket waste_disposal recycling
      drinking_water water_point fountain clock grit_bin hunting_stand bbq public_bookcase
      photo_booth ticket_validator compressed_air loading_dock no
    ]]),
    default = 'secondary',
  },
  { key = 'shop', excluded = create_set('vacant no'), default = 'primary' },
  {
    key = 'tourism',
    primary = create_set([[
      hotel hostel motel guest_house apartment chalet alpine_hut wilderness_hut camp_site
      caravan_site resort museum gallery zoo aquarium theme_park
    ]]),
    secondary = create_set('attraction viewpoint picnic_site'),
  },
  {
    key = 'leisure',
    primary = create_set([[
      park garden playground dog_park sports_centre sports_hall fitness_centre stadium pitch track
      golf_course miniature_golf swimming_pool water_park ice_rink horse_riding marina
      beach_resort bowling_alley sauna recreation_ground
    ]]),
    excluded = create_set('picnic_table firepit slipway outdoor_seating no'),
    default = 'secondary',
  },
  { key = 'railway', primary = create_set('station halt') },
  { key = 'aeroway', primary = create_set('aerodrome terminal'), secondary = create_set('heliport') },
  { key = 'aerialway', secondary = create_set('station') },
  { key = 'public_transport', secondary = create_set('station') },
  { key = 'highway', secondary = create_set('services rest_area') },
  { key = 'historic', secondary = create_set('castle palace fort manor ruins archaeological_site') },
  { key = 'natural', primary = create_set('beach'), secondary = create_set('peak') },
  { key = 'landuse', secondary = create_set('cemetery recreation_ground allotments village_green') },
  { key = 'place', secondary = create_set('square') },
  { key = 'boundary', secondary = create_set('national_park') },
  { key = 'healthcare', excluded = create_set('no'), default = 'secondary' },
  { key = 'office', excluded = create_set('no'), default = 'secondary' },
  { key = 'craft', excluded = create_set('no'), default = 'secondary' },
  { key = 'club', excluded = create_set('no'), default = 'secondary' },
}

-- The name of a private house is not a venue name.
local HOUSE_BUILDINGS = create_set('house detached semidetached_house bungalow static_caravan')
-- Most buildings without a type ('yes') are homes.
local POSSIBLE_HOME_BUILDINGS = create_set('yes residential apartments terrace dormitory farm villa')
local UNOCCUPIED_BUILDINGS = create_set('no roof garage garages carport shed parking construction')
local STREET_HIGHWAYS = create_set([[
  motorway trunk primary secondary tertiary unclassified residential living_street pedestrian
  service road track footway path cycleway steps
]])
local SETTLEMENT_PLACES = create_set('city town village')

local function contains(set, value)
  return set ~= nil and set[value] == true
end

-- Returns nil for an object where nobody stays, such as a car park, a bus stop or an artwork.
local function classify_venue(tags)
  for _, rule in ipairs(VENUE_KEYS) do
    local value = tags[rule.key]
    if value and not contains(rule.excluded, value) then
      local class = (contains(rule.primary, value) and 'primary')
        or (contains(rule.secondary, value) and 'secondary')
        or rule.default
      if class then
        return class
      end
    end
  end
end

local function is_occupied_building(tags)
  return tags.building and not UNOCCUPIED_BUILDINGS[tags.building] and tags.amenity ~= 'parking'
end

local function insert_venue(tags, class, geom)
  venues:insert({ name = tags.name, street = tags['addr:street'], class = class, geom = geom })
end

-- `create_polygon` is called only for selected objects, because assembling a polygon is expensive.
local function process_area(tags, create_polygon)
  local class = classify_venue(tags)
  local is_building = is_occupied_building(tags)

  if tags.name and class then
    insert_venue(tags, class, create_polygon())
  elseif tags.name and is_building and not HOUSE_BUILDINGS[tags.building] then
    insert_venue(tags, 'secondary', create_polygon())
  elseif not class and (HOUSE_BUILDINGS[tags.building] or POSSIBLE_HOME_BUILDINGS[tags.building]) then
    homes:insert({ geom = create_polygon() })
  end

  if is_building and tags['addr:street'] then
    addresses:insert({ street = tags['addr:street'], geom = create_polygon() })
  end

  local admin_level = tonumber((tags.admin_level or ''):match('^[4-8]$'))
  if tags.boundary == 'administrative' and tags.name and admin_level then
    boundaries:insert({ name = tags.name, admin_level = admin_level, geom = create_polygon() })
  end
end

function osm2pgsql.process_node(object)
  local tags = object.tags
  if not tags.name then
    return
  end
  local class = classify_venue(tags)
  if class then
    insert_venue(tags, class, object:as_point())
  end
  if SETTLEMENT_PLACES[tags.place] then
    settlements:insert({ name = tags.name, place = tags.place, geom = object:as_point() })
  end
end

function osm2pgsql.process_way(object)
  local tags = object.tags
  if tags.name and STREET_HIGHWAYS[tags.highway] and tags.tunnel ~= 'yes' then
    streets:insert({ name = tags.name, geom = object:as_linestring() })
  end
  if object.is_closed then
    process_area(tags, function() return object:as_polygon() end)
  end
end

function osm2pgsql.process_relation(object)
  if object.tags.type == 'multipolygon' or object.tags.type == 'boundary' then
    process_area(object.tags, function() return object:as_multipolygon() end)
  end
end
